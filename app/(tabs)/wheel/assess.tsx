export { AssessmentPage as default } from "@/components/assessment/assessment-page";
