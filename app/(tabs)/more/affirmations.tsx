// Also under Values. Each tab has its own route, so that Back returns to it.
export { AffirmationsScreen as default } from "@/components/affirmations/affirmations-screen";
