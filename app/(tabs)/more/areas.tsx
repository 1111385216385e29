export { AreasScreen as default } from "@/components/areas/areas-screen";
