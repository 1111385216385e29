export { ValuesHome as default } from "@/components/values/values-home";
