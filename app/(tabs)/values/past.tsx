export { PastPage as default } from "@/components/values/past-page";
