import { localStore } from "./local-store";
import type { ProStore } from "./pro-store";

export function proStore(): ProStore {
  return localStore;
}
