export { WheelHome as default } from "@/components/wheel/wheel-home";
