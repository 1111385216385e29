// Also under Values. Each tab has its own route, so that Back returns to it.
export { BreathingScreen as default } from "@/components/breathing/breathing-screen";
