import { PRO_PRODUCT_ID } from "@/lib/device/billing/pro-store";
import type {
  AppStoreBilling,
  PurchaseStatus,
  StoreKitFailure,
  TransactionStatus,
} from "@/modules/store-billing/app-store-billing";
import type { PlayBilling, PlayPurchase, PlayReport } from "@/modules/store-billing/play-billing";

// Stand-ins for the native module, written from each store's documentation. They show that the
// TypeScript handles each answer, and not that the Swift and Kotlin are right.

class Emitter<Report> {
  readonly listeners = new Set<(report: Report) => void>();

  addListener(_event: string, listener: (report: Report) => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(report: Report): void {
    for (const listener of [...this.listeners]) listener(report);
  }
}

export class FakeAppStore extends Emitter<void> implements AppStoreBilling {
  /** The transaction that this phone knows of, and the one that a sync would bring. */
  latest: TransactionStatus | "none" = "none";
  afterSync?: TransactionStatus;
  sheet: PurchaseStatus = "verified";
  syncResult: "synced" | StoreKitFailure = "synced";
  unfinished = false;
  signInPrompts = 0;

  price = async (id: string): Promise<string | null> => (id === PRO_PRODUCT_ID ? "12,99 €" : null);
  isEntitled = async (): Promise<boolean> => this.latest === "verified";
  latestTransaction = async (): Promise<TransactionStatus | "none"> => this.latest;

  async purchase(): Promise<PurchaseStatus> {
    if (this.sheet === "verified") this.record("verified");
    return this.sheet;
  }

  async finishTransactions(): Promise<void> {
    this.unfinished = false;
  }

  async sync(): Promise<"synced" | StoreKitFailure> {
    this.signInPrompts++;
    if (this.syncResult === "synced") this.latest = this.afterSync ?? this.latest;
    return this.syncResult;
  }

  /** An approval or a refund reaches the phone. */
  deliver(status: TransactionStatus): void {
    this.record(status);
    this.emit();
  }

  private record(status: TransactionStatus): void {
    this.latest = status;
    this.unfinished = true;
  }
}

/** `state` is 1 when paid and 2 while pending. */
export function playPurchase(state: number, productId = PRO_PRODUCT_ID): PlayPurchase {
  return { productIds: [productId], state, acknowledged: false, token: `token for ${productId}` };
}

type PlayCall = "connect" | "price" | "launchPurchase" | "purchases" | "acknowledge";

export class FakeGooglePlay extends Emitter<PlayReport> implements PlayBilling {
  held: PlayPurchase[] = [];
  /** How the purchase sheet ends. */
  sheet: PlayReport = { code: 0, purchases: [playPurchase(1)] };
  /** The codes that the next calls return, in turn. After them a call returns OK. */
  codes: Partial<Record<PlayCall, number[]>> = {};
  private connection: "none" | "opening" | "open" = "none";

  async connect(): Promise<number> {
    if (this.connection !== "none") return this.connection === "open" ? 0 : 5;
    this.connection = "opening";
    await Promise.resolve();
    const code = this.codes.connect?.shift() ?? 0;
    this.connection = code === 0 ? "open" : "none";
    return code;
  }

  async price(id: string): Promise<{ code: number; price: string | null }> {
    const code = this.codeFor("price");
    return { code, price: code === 0 && id === PRO_PRODUCT_ID ? "12,99 €" : null };
  }

  async launchPurchase(): Promise<number> {
    const code = this.codeFor("launchPurchase");
    if (code === 0) void Promise.resolve().then(() => this.deliver(this.sheet));
    return code;
  }

  async purchases(): Promise<PlayReport> {
    const code = this.codeFor("purchases");
    return { code, purchases: code === 0 ? this.held : [] };
  }

  async acknowledge(token: string): Promise<number> {
    const code = this.codeFor("acknowledge");
    const mark = (one: PlayPurchase) =>
      one.token === token ? { ...one, acknowledged: true } : one;
    if (code === 0) this.held = this.held.map(mark);
    return code;
  }

  /** The sheet closes, or a slow payment clears while the app is open. */
  deliver(report: PlayReport): void {
    if (report.purchases.length > 0) this.held = report.purchases;
    this.emit(report);
  }

  private codeFor(call: PlayCall): number {
    const code = this.connection === "open" ? (this.codes[call]?.shift() ?? 0) : -1;
    if (code === -1) this.connection = "none";
    return code;
  }
}
