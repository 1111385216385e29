import { type Device, keptOnDevice } from "../device";
import type { StandIn } from "../stand-in";

const sleepOf = keptOnDevice(() => ({ milliseconds: 0 }));

/** Time in a pocket. The clock moves on, while `performance.now` and every timer stand still. */
export function sleep(device: Device, milliseconds: number): void {
  device.now += milliseconds;
  sleepOf(device).milliseconds += milliseconds;
}

export const privacyGuard: StandIn = ({ device, loop }) => ({
  expo: {
    PrivacyGuard: device.settings.expoGo
      ? null
      : { millisecondsSinceBoot: () => loop.elapsed + sleepOf(device).milliseconds },
  },
});
