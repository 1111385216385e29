export { MatrixPage as default } from "@/components/values/matrix-page";
