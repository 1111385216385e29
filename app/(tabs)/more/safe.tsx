export { SafePage as default } from "@/components/safe/safe-page";
