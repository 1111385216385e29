export { default } from "../../summary/note/[id]";
