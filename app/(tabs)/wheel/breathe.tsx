export { BreathingScreen as default } from "@/components/breathing/breathing-screen";
