import { threeYears, withPro } from "@/testing/journals";
import { storesOf } from "@/testing/phone-host/modules/billing";
import { notificationsOf } from "@/testing/phone-host/modules/notifications";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { hasPro, launchOn, ownUnheard } from "./purchase-store";
import { withReminder } from "./reminder-settings";

test.skip(({ os }) => os === "ios", "Only Android's transfer carries the journal.");

/** Uses the app, then leaves only what plugins/android-transfer.js lets through to a new phone. */
async function transferAfterUse(phone: Phone): Promise<void> {
  ownUnheard(phone);
  await phone.open({ journal: withReminder(withPro(threeYears())) });
  await phone.moveTo("background");
  const copies = phone.files
    .under("file:///documents/safety-copies")
    .map((uri) => [uri, phone.files.read(uri)] as const);
  expect(copies).toHaveLength(1);

  await phone.install({ storage: phone.storage.entries });
  for (const [uri, bytes] of copies) phone.files.put(uri, bytes);
  const system = Object.assign(notificationsOf(phone), { permission: "unasked", prompts: 0 });
  for (const list of [system.requests, system.alarms, system.channels]) list.clear();
}

test("the journal arrives, the reminder is set again and the buyer keeps Pro", async ({
  phone,
}) => {
  await transferAfterUse(phone);
  await launchOn(phone, "2027-01-07");
  expect(phone.role("img", /^Wheel: Health \d/)).toBeShown();
  expect(notificationsOf(phone).prompts).toBe(1);
  expect([...notificationsOf(phone).alarms.values()]).toEqual([new Date("2027-01-12T08:05Z")]);
  await launchOn(phone, "2027-01-11");
  expect(hasPro(phone)).toBe(true);
});

test("Pro does not last on a new phone whose account did not buy it", async ({ phone }) => {
  await transferAfterUse(phone);
  storesOf(phone).google.held = [];
  await launchOn(phone, "2027-01-07");
  await launchOn(phone, "2027-01-10");
  expect(hasPro(phone)).toBe(false);
  expect(phone.stored("assessments")).toEqual(threeYears().assessments);
});
