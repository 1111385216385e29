import { PhoneFiles } from "../phone-files";
import { PhoneStorage } from "../phone-storage";

export type Os = "ios" | "android";

export interface DeviceSettings {
  timeZone: string;
  /** Language tags, the most wanted first. */
  locales: string[];
  uses24Hours: boolean;
  fontScale: number;
  window: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
  colorScheme: "light" | "dark";
  reduceMotion: boolean;
  screenReader: boolean;
  connected: boolean;
  /** Applies Expo Go's rules for files, notifications and billing. The bundle is the same. */
  expoGo: boolean;
}

export interface NativeCall {
  /** Such as "ExpoSharing.shareAsync" or "FileSystemFile.write". */
  name: string;
  args: unknown[];
}

/** "fail" throws or rejects, and "kill" ends the app. Either way the call has no effect. */
export type CallFault = "fail" | "kill";

/** What outlasts a run of the app. */
export class Device {
  readonly settings: DeviceSettings = {
    timeZone: "Europe/London",
    locales: ["en-GB"],
    uses24Hours: true,
    fontScale: 1,
    window: { width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    colorScheme: "light",
    reduceMotion: false,
    screenReader: false,
    connected: true,
    expoGo: false,
  };
  /** The phone's clock, which moves only as the test waits. */
  now = Date.parse("2027-01-06T12:00:00Z");
  readonly storage = new PhoneStorage();
  readonly files = new PhoneFiles();
  readonly calls: NativeCall[] = [];
  /** What the app did that it must not. Any entry fails the test. */
  readonly problems: string[] = [];
  /** Decides the fate of each native call. */
  fault: (call: NativeCall) => CallFault | undefined = () => undefined;
  /** Milliseconds of CPU that the app's JavaScript has used, and that its worklets have. */
  readonly cpuTime = { main: 0, ui: 0 };

  constructor(readonly os: Os) {
    this.files.reset();
    process.env.TZ = this.settings.timeZone;
  }

  /** The arguments of each call to one native method. */
  callsTo(name: string): unknown[][] {
    return this.calls.filter((call) => call.name === name).map(({ args }) => args);
  }

  /** Makes the next calls to one native method fail. */
  fail(name: string, times = Infinity): void {
    const otherwise = this.fault;
    let left = times;
    this.fault = (call) => (call.name === name && left-- > 0 ? "fail" : otherwise(call));
  }

  expectNoProblems(): void {
    const problems = new Set(this.problems.splice(0));
    if (problems.size > 0) throw new Error([...problems].join("\n\n"));
  }
}

/** State of a stand-in's own, made once for each device. */
export function keptOnDevice<State>(create: () => State): (device: Device) => State {
  const states = new WeakMap<Device, State>();
  return (device) => {
    const state = states.get(device) ?? create();
    states.set(device, state);
    return state;
  };
}
