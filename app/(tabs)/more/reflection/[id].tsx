export { default } from "../../wheel/reflection/[id]";
