export { SortPage as default } from "@/components/values/sort-page";
