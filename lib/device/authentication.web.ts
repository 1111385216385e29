export function confirmOwner(): Promise<"noScreenLock"> {
  return Promise.resolve("noScreenLock");
}
