export { CompassHome as default } from "@/components/compass/compass-home";
