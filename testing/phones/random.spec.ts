import fc from "fast-check";

import { LANGUAGE_NAMES } from "@/lib/content/languages";
import { inventJournal } from "@/testing/invent-journal";
import { NEW_JOURNAL, withPro } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

const SEED = Number(process.env.SEED ?? 2027);
const MOVES = Number(process.env.MOVES ?? 80);
const TEXTS = ["", " ", "Rest", "<b>&amp;", "مرحبا 👩‍👩‍👧", "a".repeat(230)];
const JOURNALS = {
  new: NEW_JOURNAL,
  free: inventJournal("brief", 1, SEED),
  Pro: withPro(inventJournal("brief", 2, SEED)),
};
/** The crash screen, and the notices of damaged storage and a failed save. */
const TROUBLE = /Something went wrong|could not be read|damaged|Couldn't save/;
/** In another language, trouble would go unrecognised. */
const LEFT_ALONE: string[] = Object.values(LANGUAGE_NAMES);

/** Returns what it did. Both rolls are under 1,000. */
async function move(phone: Phone, kind: number, choice: number): Promise<string> {
  if (kind < 20) return phone.launch().then(() => "Kill");
  if (kind < 50) return phone.moveTo("background").then(() => "Leave");
  if (kind < 120) return phone.back().then(() => "Back");
  const controls = phone.controls();
  const control = controls.nth(choice % controls.count());
  const name = control.name();
  if (control.isDisabled() || LEFT_ALONE.includes(name)) return `Pass over ${name}`;
  if (phone.keyboardIsUp && control.obstacle()) return phone.hideKeyboard().then(() => "Hide keys");
  if (phone.role("textbox").inside(control).count() > 0) {
    return control.fill(TEXTS[kind % TEXTS.length] ?? "").then(() => `Fill ${name}`);
  }
  if (kind < 220 && !phone.keyboardIsUp) return control.doubleTap().then(() => `Tap ${name} twice`);
  return control.tap().then(() => `Tap ${name}`);
}

for (const [at, [kind, journal]] of Object.entries(JOURNALS).entries()) {
  test(`random moves break nothing in a ${kind} journal`, async ({ phone }) => {
    const roll = fc.noBias(fc.nat(999));
    const made: string[] = [];
    await phone.open({ journal });
    try {
      for (const rolls of fc.sample(fc.tuple(roll, roll), { seed: SEED + at, numRuns: MOVES })) {
        made.push(await move(phone, ...rolls));
        if (phone.app.state !== "active") await phone.moveTo("active");
        expect(phone.text(TROUBLE)).not.toBeShown();
        expect(phone.controls()).toBeShown();
      }
      await phone.launch();
      expect(phone.text(TROUBLE)).not.toBeShown();
      expect(phone.role("tab", "Wheel")).toBeShown();
    } catch (cause) {
      throw new Error(`With SEED=${SEED}, after:\n${made.slice(-20).join("\n")}`, { cause });
    }
  });
}
