import type { Locator } from "@/testing/phone-host/locator";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { expectLocked, expectOpen, leaveFor, openAndLend, prompts, unlock } from "./lock-steps";
import { hasPro } from "./purchase-store";
import { backupsOn, confirmKey, JOURNAL } from "./recovery-steps";

interface Visit {
  path: string;
  control: (phone: Phone) => Locator;
  call: RegExp;
}

const STORE: Visit = {
  path: "/paywall",
  control: (phone) => phone.button(/^Buy/),
  call: /Billing\.(purchase|launchPurchase)$/,
};
const VISITS: Record<string, Visit> = {
  "the store's sheet": STORE,
  "the share sheet": {
    path: "/more",
    control: (phone) => phone.button("Export backup"),
    call: /shareAsync/,
  },
  "the file picker": {
    path: "/more",
    control: (phone) => phone.button("Import backup"),
    call: /getDocumentAsync/,
  },
  "the permission prompt": {
    path: "/more",
    control: (phone) => phone.role("switch", "Monthly reminder"),
    call: /requestPermissionsAsync/,
  },
};

async function beginVisit(phone: Phone, { path, control, call }: Visit): Promise<void> {
  const behind = phone.os === "ios" ? "inactive" : "background";
  await openAndLend(phone, 0, { path });
  phone.fault = ({ name }) => void (call.test(name) && phone.app.moveTo(behind));
  await control(phone).tap();
  expect(phone.app.state).toBe(behind);
}

for (const [name, visit] of Object.entries(VISITS)) {
  test(`half a minute in ${name} does not lock it, and leaving afterwards does`, async ({
    phone,
  }) => {
    await beginVisit(phone, visit);
    await phone.wait(30_000);
    await phone.moveTo("active");
    expectOpen(phone);
    expect(prompts(phone)).toBe(1);
    await leaveFor(phone, 100);
    expectLocked(phone);
  });
}

test("leaving from a system screen still locks it, once, and its result is kept", async ({
  phone,
}) => {
  await beginVisit(phone, STORE);
  await leaveFor(phone, phone.os === "ios" ? 100 : 60_000);
  expectLocked(phone);
  await unlock(phone);
  await phone.wait(10_000);
  expectOpen(phone);
  expect([prompts(phone), hasPro(phone)]).toEqual([3, true]);
});

test("the print dialog and the folder picker do not lock it, and setting up goes on", async ({
  phone,
  os,
}) => {
  await openAndLend(phone, 0, { journal: JOURNAL, path: "/more/safe" });
  const { app } = phone;
  const leave = (): void => app.moveTo(os === "ios" ? "inactive" : "background");
  phone.fault = ({ name }) => {
    // Android's printer has answered by the time that its dialog is up.
    if (name === "ExpoPrint.print") app.loop.later(leave, 200);
    if (name === "FileSystem.pickDirectoryAsync") leave();
    return undefined;
  };
  const visit = async (button: string): Promise<void> => {
    await phone.press(button);
    await phone.wait(30_000);
    expect(app.state).not.toBe("active");
    await phone.moveTo("active");
    expectOpen(phone);
  };
  await phone.role("switch", "Automatic backup").tap();
  await visit("Print");
  await confirmKey(phone);
  if (os === "android") await visit("Choose a folder");
  expect([prompts(phone), backupsOn(phone).length]).toEqual([1, 1]);
});
