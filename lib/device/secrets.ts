import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

export const CAN_KEEP_SECRETS: boolean = true;

/** In no backup or transfer, and still readable by work that runs as the screen turns off. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Rejects if the phone cannot tell, which is not the same as there being none. */
export async function readSecret(name: string): Promise<string | undefined> {
  return (await getItemAsync(name, OPTIONS)) ?? undefined;
}

/** `undefined` forgets it. Rejects unless the change holds. */
export async function storeSecret(name: string, value: string | undefined): Promise<void> {
  await (value === undefined ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, value, OPTIONS));
  // The library passes over a failed delete on iOS, and a failed write on Android.
  if ((await readSecret(name)) !== value) throw new Error("The secure store kept no change.");
}
