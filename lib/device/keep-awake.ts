import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let locks = 0;

/** Keeps the screen on until the result is called. A browser may refuse, which is no fault. */
export function keepScreenOn(): () => void {
  const tag = `screen-${++locks}`;
  const ignore = (): void => undefined;
  const held = activateKeepAwakeAsync(tag);
  held.catch(ignore);
  // Released only once it is held, or a quick stop would leave the screen on for good.
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
