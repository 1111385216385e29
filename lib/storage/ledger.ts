import * as v from "valibot";

import { type Found, KEY_PREFIX, type KeyValueStore, parseJson, type Read } from "./keys";

const LEDGER_KEY = `${KEY_PREFIX}ledger`;
/** Where 1.0.0 kept `series` and `filled`, as of its last safety copy. */
const OLD_KEY = `${KEY_PREFIX}device:safety-copy`;

const factsSchema = v.object({
  /** How many migrations the stored journal has been through. */
  revision: v.optional(v.number(), 0),
  /** The collections that hold something, so that a key which vanishes is noticed. */
  filled: v.optional(v.array(v.string()), []),
  /**
   * The safety copies of this journal. A loss starts a new series, so the copies from before it
   * are never replaced. The first has a fixed name, which holds even if nothing can be stored.
   */
  series: v.optional(v.string(), "first"),
  /** How the newest copy of the series compares with what is stored. */
  copy: v.optional(v.picklist(["current", "behind", "holdsDeleted"]), "behind"),
});
export type LedgerFacts = v.InferOutput<typeof factsSchema>;

function factsIn(text: Found): LedgerFacts | undefined {
  const result = v.safeParse(factsSchema, text && parseJson(text));
  return result.success ? result.output : undefined;
}

/** What storage knows about itself. It lies beside the journal, so a wipe takes both. */
export class Ledger {
  facts: LedgerFacts;
  private stored?: LedgerFacts;
  /** The series that the next launch would find. */
  private storedSeries: string;
  private hasOldKey: boolean;
  readonly readFailed: boolean;

  static async read(store: KeyValueStore, read: Read): Promise<Ledger> {
    const text = await read(LEDGER_KEY);
    return new Ledger(store, text, text === null ? await read(OLD_KEY) : null);
  }

  constructor(
    private readonly store: KeyValueStore,
    text: Found,
    oldText: Found,
  ) {
    this.stored = factsIn(text);
    this.facts = this.stored ?? factsIn(oldText) ?? v.parse(factsSchema, {});
    this.storedSeries = this.facts.series;
    this.hasOldKey = oldText !== null;
    this.readFailed = text === undefined || oldText === undefined;
  }

  /** Nothing if the ledger cannot tell. */
  wasFilled(name: string): boolean | undefined {
    return this.facts.filled.includes(name) || (this.stored ? false : undefined);
  }

  note(facts: Partial<LedgerFacts>): void {
    this.facts = { ...this.facts, ...facts };
  }

  /** A full disk must not stop the save that would make room, so the next save tries again. */
  async storeIfPossible(): Promise<void> {
    await this.write().catch(() => undefined);
  }

  /** Rejects unless the next launch will know that the earlier series has ended. */
  async storeSeries(): Promise<void> {
    if (this.storedSeries !== this.facts.series) await this.write();
  }

  private async write(): Promise<void> {
    const { facts } = this;
    const text = JSON.stringify(facts);
    if (text === JSON.stringify(this.stored)) return;
    // A write that rejects may still have taken effect.
    this.stored = undefined;
    await this.store.setItem(LEDGER_KEY, text);
    this.stored = facts;
    this.storedSeries = facts.series;
    if (this.hasOldKey) await this.store.removeItem(OLD_KEY);
    this.hasOldKey = false;
  }
}
