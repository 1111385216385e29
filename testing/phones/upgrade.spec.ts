import { readFileSync } from "node:fs";

import { COLLECTION_NAMES, type Journal } from "@/lib/journal/schema";
import { ownPro } from "@/testing/phone-host/modules/billing";
import { notificationsOf, tapNotification } from "@/testing/phone-host/modules/notifications";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";
import { ROUTES } from "@/testing/routes";

import { exportFile, shelf, storedJournal } from "./backup-steps";

const fixture = (name: string) =>
  JSON.parse(readFileSync(`testing/fixtures/version-1/${name}.json`, "utf8"));

// What 1.0.0's own bundle left on a phone after 2025, with Pro and with Health renamed to Body.
const { storage, safetyCopy, reminder } = fixture("lived-year");

const OLD: Journal = JSON.parse(
  `{${COLLECTION_NAMES.map((name) => `"${name}":${storage[`wheel-life:${name}`]}`).join()}}`,
);
const [CELLO, WELSH] = OLD.goals;
const MIGRATED = { ...OLD, goals: [{ ...CELLO, reflectionId: OLD.reflections[0]?.id }, WELSH] };

test.beforeEach(async ({ phone }) => {
  await phone.install({ storage, now: "2026-01-05T19:00:00Z" });
  phone.files.put(`${shelf(phone)}/${safetyCopy.name}`, safetyCopy.text);
  ownPro(phone);
  notificationsOf(phone).permission = "granted";
  notificationsOf(phone).requests.set(reminder.identifier, reminder);
});

async function visit(phone: Phone, day: string, path?: string): Promise<void> {
  await phone.moveTo("background");
  phone.kill();
  await phone.set({ now: `${day}T19:30:00Z` });
  await phone.launch(path);
}

test("a year in 1.0.0 is still whole after two more", async ({ phone }) => {
  await tapNotification(phone);
  expect(await storedJournal(phone)).toEqual(MIGRATED);
  expect(phone.role("slider", "Finances").value()).toBe(8);
  await phone.role("radio", "Questions").tap();
  expect(phone.text("I give this as much time as I want to.")).toBeShown();
  await phone.role("radio", "Sliders").tap();
  for (const name of ["Save", "Skip"]) await phone.press(name);
  expect(phone.button("Finances 8, up 3")).toBeShown();
  expect(phone.text("Sleep before midnight")).toBeShown();

  for (const [year, lastAnswer] of [
    [2026, "Sunday walks by the lake"],
    [2027, "Kept from 2026"],
  ] as const) {
    await visit(phone, `${year}-12-29`, "/wheel/assess");
    for (const name of ["Save", "Skip"]) await phone.press(name);
    await phone.goTo(`/summary/year?year=${year}`);
    expect(phone.text(lastAnswer)).toBeShown();
    await phone.field("What to keep").fill(`Kept from ${year}`);
    await phone.press("Save review");
  }

  await visit(phone, "2028-01-03", "/summary/year?year=2025");
  expect(phone.label(/^Body: average 7\.8/)).toBeShown();
  expect(phone.label(/^The way back: Career, 9 to 2\.5 to 9/)).toBeShown();
  await phone.goTo(`/summary/review/${OLD.reviews[1]?.id}`);
  expect(phone.label("Steps done, all time: 2")).toBeShown();
  await phone.tab("Wheel");
  for (const name of [/^Career 9/, "Finish your reflection"]) await phone.press(name);
  expect(phone.field("Going well").value()).toBe("Half a thought");

  await visit(phone, "2028-01-04", "/more");
  expect(phone.text(/13 Dec 2025$/)).toBeShown();
  const { data } = JSON.parse(await exportFile(phone));
  const added = (count: number) => Array.from({ length: count }, () => expect.anything());
  expect({ ...data, settings: phone.stored("settings") }).toEqual({
    ...MIGRATED,
    assessments: [...OLD.assessments, ...added(3)],
    reviews: [...OLD.reviews, ...added(2)],
  });
  const { requests, prompts } = notificationsOf(phone);
  expect([...requests.values()]).toMatchObject([reminder]);
  expect(prompts).toBe(0);
});

test("storage lost in the update comes back from 1.0.0's safety copy", async ({ phone }) => {
  phone.storage.reset();
  await phone.launch();
  await phone.press("Restore this copy");
  await phone.tab("More");
  await phone.press("Restore purchase");
  expect(await storedJournal(phone)).toEqual(MIGRATED);
});

test("every route of 1.0.0 is among those that the sweeps open", () => {
  expect(ROUTES).toEqual(expect.arrayContaining(fixture("routes")));
});
