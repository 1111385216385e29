export { useSideStore } from "./drafts/side-store";
