export { default } from "../values/matrix";
