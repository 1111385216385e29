export { default } from "../values/affirmations";
