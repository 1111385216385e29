export { default } from "../wheel/assess";
