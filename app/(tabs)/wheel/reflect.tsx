export { ReflectPage as default } from "@/components/reflection/reflect-page";
