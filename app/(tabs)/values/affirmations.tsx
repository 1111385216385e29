export { AffirmationsScreen as default } from "@/components/affirmations/affirmations-screen";
