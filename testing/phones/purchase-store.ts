import { storesOf } from "@/testing/phone-host/modules/billing";
import type { Phone } from "@/testing/phone-host/phone";
import { expect } from "@/testing/phone-host/test";
import { playPurchase } from "@/testing/phone-stores";

// The same event in each store's own terms, so that one test serves both phones.

export function endSheetAs(phone: Phone, outcome: "paid" | "pending" | "cancelled"): void {
  const { apple, google } = storesOf(phone);
  apple.sheet = ({ paid: "verified", pending: "pending", cancelled: "userCancelled" } as const)[
    outcome
  ];
  google.sheet = {
    paid: { code: 0, purchases: [playPurchase(1)] },
    pending: { code: 0, purchases: [playPurchase(2)] },
    cancelled: { code: 1, purchases: [] },
  }[outcome];
}

/** The account comes to own Pro, and the store tells the app nothing. */
export function ownUnheard(phone: Phone): void {
  const { apple, google } = storesOf(phone);
  Object.assign(apple, { latest: "verified", unfinished: true });
  google.held = [playPurchase(1)];
}

export async function approve(phone: Phone): Promise<void> {
  const { apple, google } = storesOf(phone);
  if (phone.os === "ios") apple.deliver("verified");
  else google.deliver({ code: 0, purchases: [playPurchase(1)] });
  await phone.wait();
}

/** Play never says "refunded": the purchase just stays off its list. */
export function refund(phone: Phone): void {
  storesOf(phone).apple.latest = "revoked";
  storesOf(phone).google.held = [];
}

export function expectSettledWithStore(phone: Phone): void {
  const { apple, google } = storesOf(phone);
  if (phone.os === "ios") expect(apple).toMatchObject({ latest: "verified", unfinished: false });
  else expect(google.held).toMatchObject([{ acknowledged: true }]);
}

export function hasPro(phone: Phone): boolean {
  return phone.stored("settings").isPro;
}

export async function launchOn(phone: Phone, day: string, path?: string): Promise<void> {
  phone.kill();
  await phone.set({ now: `${day}T12:00:00Z` });
  await phone.launch(path);
}
