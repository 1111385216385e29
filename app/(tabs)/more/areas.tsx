export { AreasScreen as default } from "@/components/area-settings/areas-screen";
