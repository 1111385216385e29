import { threeYears } from "@/testing/journals";
import { linkTo } from "@/testing/phone-host/modules/expo-core";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

/** Stops at the first frame with a wheel, and gives the keys that have been read by then. */
async function launchToWheel(phone: Phone): Promise<string[]> {
  const keys: string[] = [];
  await phone.install({ journal: threeYears() });
  phone.storage.fault = (_, key) => void keys.push(key);
  await phone.launch(undefined, 1500, () => phone.role("img", /^Wheel: Health \d/).count() > 0);
  return keys;
}

test("the wheel is drawn before the long lists are read, and before anything is written", async ({
  phone,
}) => {
  const keys = await launchToWheel(phone);
  expect(keys.join()).not.toMatch(/notes|reflections/);
  expect(phone.storage.writes).toBe(0);
  await phone.wait();
  expect(keys).toContain("wheel-life:notes");
});

test("a screen opened meanwhile shows nothing until it has its records", async ({ phone }) => {
  const keys = await launchToWheel(phone);
  phone.app.emit("url", { url: linkTo(phone, "/summary") });
  await phone.wait(0);
  expect(keys).not.toContain("wheel-life:notes");
  expect(phone.button("New note")).not.toBeShown();

  await phone.wait(1500, () => phone.button("New note").count() > 0);
  const first = phone.texts();
  await phone.wait();
  expect(phone.button("New note")).toBeShown();
  expect(phone.texts()).toEqual(expect.arrayContaining(first));
});

test("a safety copy that is asked for meanwhile waits for the whole journal", async ({ phone }) => {
  await launchToWheel(phone);
  for (const state of ["background", "active", "background"] as const) await phone.moveTo(state);
  const copies = [...phone.files.files.values()].map((bytes) => JSON.parse(bytes.toString()));
  expect(copies.map(({ notes }) => notes.length)).toEqual([74]);
});
