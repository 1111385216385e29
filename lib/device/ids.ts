import { uuid } from "expo-modules-core";

export function newId(): string {
  return uuid.v4();
}
