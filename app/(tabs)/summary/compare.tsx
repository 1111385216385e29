// Also under Wheel. Each tab has its own route, so that Back returns to it.
export { CompareScreen as default } from "@/components/compare/compare-screen";
