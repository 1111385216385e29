export { ScreenStack as default } from "@/components/shell/screen-stack";

export const unstable_settings = { anchor: "index" };
