export const CAN_KEEP_SECRETS = false;

export function readSecret(): Promise<undefined> {
  return Promise.resolve(undefined);
}

export function storeSecret(): Promise<void> {
  return Promise.reject(new Error("A browser keeps no secrets."));
}
