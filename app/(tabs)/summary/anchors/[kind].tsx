export { default } from "../../compass/anchors/[kind]";
