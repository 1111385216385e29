import type { LocalTime } from "@/lib/journal/dates";
import { type Accepted, type Edit, type EditResult, runEdit } from "@/lib/journal/edits/edit";
import type { Journal } from "@/lib/journal/schema";

/** What became of an edit: saved, refused, or accepted but not saved. */
export type Settled = EditResult | { failed: unknown };

interface Waiting {
  run: (journal: Journal) => EditResult;
  result: Accepted;
  settle: (outcome: Settled) => void;
}

interface QueueOptions {
  save: (changes: Partial<Journal>) => Promise<void>;
  show: (journal: Journal) => void;
  newId: () => string;
}

/**
 * Shows each edit at once and saves them one at a time. What shows is always the saved journal
 * plus the edits still waiting, so dropping a failed edit never undoes another.
 */
export class EditQueue {
  private waiting: Waiting[] = [];
  private shown: Journal;

  constructor(
    private saved: Journal,
    private readonly options: QueueOptions,
  ) {
    this.shown = saved;
  }

  add<Input>(edit: Edit<Input>, input: Input, now: LocalTime): Promise<Settled> {
    const waiting = this.waiting.length;
    const settled = this.join(edit, input, now);
    if (this.waiting.length > waiting) this.options.show(this.shown);
    return settled;
  }

  /** For a change that the app must not act on until it is safe, such as a whole new journal. */
  async addUnseen<Input>(edit: Edit<Input>, input: Input, now: LocalTime): Promise<Settled> {
    const settled = await this.join(edit, input, now);
    this.options.show(this.shown);
    return settled;
  }

  private join<Input>(edit: Edit<Input>, input: Input, now: LocalTime): Promise<Settled> {
    // A second run must make the same ids, since later edits may already point at them.
    const ids: string[] = [];
    const run = (journal: Journal): EditResult => {
      let next = 0;
      const newId = (): string => (ids[next++] ??= this.options.newId());
      return runEdit(journal, edit, input, { now, newId });
    };
    return new Promise((settle) => {
      const wasIdle = this.waiting.length === 0;
      if (this.enqueue({ run, settle }) && wasIdle) void this.drain();
    });
  }

  private enqueue({ run, settle }: Omit<Waiting, "result">): boolean {
    const result = run(this.shown);
    if ("refused" in result) {
      settle(result);
      return false;
    }
    this.waiting.push({ run, result, settle });
    if (Object.keys(result.changes).length > 0) this.shown = { ...this.shown, ...result.changes };
    return true;
  }

  private async drain(): Promise<void> {
    for (let next = this.waiting[0]; next; next = this.waiting[0]) {
      try {
        await this.options.save(next.result.changes);
        this.saved = { ...this.saved, ...next.result.changes };
        this.waiting.shift();
        next.settle(next.result);
      } catch (failed) {
        const later = this.waiting.slice(1);
        this.waiting = [];
        this.shown = this.saved;
        for (const edit of later) this.enqueue(edit);
        this.options.show(this.shown);
        next.settle({ failed });
      }
    }
  }
}
