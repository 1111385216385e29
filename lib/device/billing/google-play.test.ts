import { setConnected } from "@/testing/phone-network";
import { FakeGooglePlay, playPurchase } from "@/testing/phone-stores";

import { googlePlay } from "./google-play";

function storeWith(state: Partial<FakeGooglePlay>) {
  const native = Object.assign(new FakeGooglePlay(), state);
  return { native, store: googlePlay(native) };
}

const PAID = playPurchase(1);
const PENDING = playPurchase(2);

/** Every response code but OK, and one from the future, with what it means for a purchase. */
const FAILURES = [
  ["SERVICE_TIMEOUT", -3, "unreachable"],
  ["FEATURE_NOT_SUPPORTED", -2, "unreachable"],
  ["SERVICE_DISCONNECTED", -1, "unreachable"],
  ["USER_CANCELED", 1, "cancelled"],
  ["SERVICE_UNAVAILABLE", 2, "unreachable"],
  ["BILLING_UNAVAILABLE", 3, "unreachable"],
  ["ITEM_UNAVAILABLE", 4, "unreachable"],
  ["DEVELOPER_ERROR", 5, "failed"],
  ["ERROR", 6, "failed"],
  ["ITEM_ALREADY_OWNED", 7, "failed"],
  ["ITEM_NOT_OWNED", 8, "failed"],
  ["NETWORK_ERROR", 12, "unreachable"],
  ["an unknown code", 99, "failed"],
] as const;

describe.each(FAILURES)("%s", (_name, code, answer) => {
  const always = (): number[] => Array(9).fill(code);

  test(`ends a purchase as ${answer}, at whichever step it comes`, async () => {
    const steps = [
      { codes: { connect: always() } },
      { codes: { launchPurchase: always() } },
      { sheet: { code, purchases: [] } },
    ];
    for (const step of steps) {
      const { native, store } = storeWith(step);
      expect(await store.buy()).toBe(answer);
      expect(native.listeners.size).toBe(0);
    }
  });

  test("gives no price, and says nothing about who owns Pro", async () => {
    for (const codes of [{ connect: always() }, { price: always(), purchases: always() }]) {
      const { store } = storeWith({ codes, held: [PAID] });
      expect(await store.getPrice()).toBeUndefined();
      expect(await store.checkEntitlement()).toBe("unreachable");
      expect(await store.restore()).toBe("unreachable");
    }
  });

  test("does not cost the buyer Pro when acknowledging, which the next check tries again", async () => {
    const { native, store } = storeWith({ codes: { acknowledge: [code] } });
    expect(await store.buy()).toBe("owned");
    expect(native.held).toEqual([PAID]);
    await store.checkEntitlement();
    expect(native.held).toEqual([{ ...PAID, acknowledged: true }]);
  });
});

test("a paid purchase is owned and acknowledged", async () => {
  const { native, store } = storeWith({});
  expect(await store.buy()).toBe("owned");
  expect(native.held).toEqual([{ ...PAID, acknowledged: true }]);
});

test("a pending purchase is neither owned nor acknowledged", async () => {
  const { native, store } = storeWith({ sheet: { code: 0, purchases: [PENDING] } });
  expect(await store.buy()).toBe("pending");
  expect(await store.checkEntitlement()).toBe("pending");
  expect(native.held).toEqual([PENDING]);
});

test.each([
  [7, PAID, "owned"],
  [7, PENDING, "pending"],
  [6, PAID, "owned"],
  [12, PAID, "owned"],
  [0, PAID, "owned"],
])(
  "when the sheet ends with %i and no purchase, Play's list decides",
  async (code, held, answer) => {
    expect(await storeWith({ sheet: { code, purchases: [] }, held: [held] }).store.buy()).toBe(
      answer,
    );
  },
);

test("another product, or an unspecified state, is not Pro", async () => {
  const { store } = storeWith({ held: [playPurchase(1, "another"), playPurchase(0)] });
  expect(await store.checkEntitlement()).toBe("unlisted");
});

test("offline, an empty list means nothing but a listed purchase still counts", async () => {
  setConnected(false);
  expect(await storeWith({}).store.restore()).toBe("unreachable");
  expect(await storeWith({ held: [PAID] }).store.restore()).toBe("owned");
});

test("a lost connection is opened again", async () => {
  const { store } = storeWith({ codes: { launchPurchase: [-1] } });
  expect(await store.buy()).toBe("owned");
});

test("calls made together share one attempt to connect", async () => {
  const { store } = storeWith({ held: [PAID] });
  expect(await Promise.all([store.getPrice(), store.checkEntitlement()])).toEqual([
    "12,99 €",
    "owned",
  ]);
});
