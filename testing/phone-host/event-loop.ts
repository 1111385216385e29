import { setImmediate as microtasksDone } from "node:timers/promises";

import type { Device } from "./device";

export const FRAME_MS = 16;
const MOST_TASKS_AT_ONE_INSTANT = 20_000;

interface Task {
  run: () => unknown;
  at: number;
  every?: number;
  /** JavaScript's own timers stop in the background, while native replies still arrive. */
  pauses?: boolean;
  thread?: keyof Device["cpuTime"];
}

interface Owner {
  device: Device;
  guard(work: () => unknown): void;
  /** Runs after each task and its microtasks, when a phone would lay out and mount. */
  afterTask(): Promise<void>;
}

/** Runs the app's timers and the native side's replies in order, on virtual time. */
export class EventLoop {
  /** Milliseconds since the launch. Setting the phone's clock leaves it alone. */
  elapsed = 0;
  paused = false;
  stopped = false;
  private readonly tasks = new Map<number, Task>();
  private lastId = 0;

  constructor(private readonly owner: Owner) {}

  later(run: () => unknown, delay = 0, options?: Omit<Task, "run" | "at">): number {
    this.tasks.set(++this.lastId, { run, at: this.elapsed + Math.max(0, delay || 0), ...options });
    return this.lastId;
  }

  nextFrame(draw: (time: number) => void, thread?: Task["thread"]): number {
    const delay = FRAME_MS - (this.elapsed % FRAME_MS);
    return this.later(() => draw(this.elapsed), delay, { pauses: true, thread });
  }

  cancel = (id: number): void => void this.tasks.delete(id);

  /** Lets time pass, and stops early as soon as `until` holds. */
  async advance(milliseconds: number, until?: () => boolean): Promise<void> {
    const end = this.elapsed + milliseconds;
    await this.perform(() => undefined);
    for (let standing = 0; !this.stopped; standing++) {
      if (until?.()) return;
      const task = this.takeNext(end);
      if (!task) break;
      if (task.at > this.elapsed) standing = 0;
      if (standing > MOST_TASKS_AT_ONE_INSTANT) throw new Error("The app never comes to rest.");
      this.moveTo(task.at);
      await this.perform(task.run, task.thread);
    }
    this.moveTo(end);
  }

  private takeNext(end: number): Task | undefined {
    let first: [number, Task] | undefined;
    for (const entry of this.tasks) {
      const { at, pauses } = entry[1];
      if (at <= end && !(pauses && this.paused) && (!first || at < first[1].at)) first = entry;
    }
    if (!first) return undefined;
    const [id, task] = first;
    if (!task.every) this.tasks.delete(id);
    else this.tasks.set(id, { ...task, at: Math.max(task.at, this.elapsed) + task.every });
    return task;
  }

  private moveTo(time: number): void {
    if (time <= this.elapsed) return;
    this.owner.device.now += time - this.elapsed;
    this.elapsed = time;
  }

  private async perform(run: () => unknown, thread: Task["thread"] = "main"): Promise<void> {
    const before = process.cpuUsage();
    this.owner.guard(run);
    await microtasksDone();
    const { user, system } = process.cpuUsage(before);
    this.owner.device.cpuTime[thread] += (user + system) / 1000;
    await this.owner.afterTask();
  }
}
