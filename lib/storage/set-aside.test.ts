import { NEW_JOURNAL, threeYears } from "@/testing/journals";
import { holding, launch, note } from "@/testing/stored-journals";

const BAD = { ...note(2, "Odd words"), createdAt: "2026-02-30T12:00:00Z" };
const LIST = JSON.stringify([note(1, "Regretted"), BAD, note(1, "Twin")]);

const everything = (phone) => Object.values(phone.entries).join("");
const setAsideIn = async (storage) => (await storage.setAside.read()).texts.map(({ text }) => text);
const ONLY_THE_DAMAGED = [`${JSON.stringify(BAD)},\n${JSON.stringify(note(1, "Twin"))},\n`];

test("only the damaged records are set aside, and before they are written over", async () => {
  const phone = holding(NEW_JOURNAL, { "wheel-life:notes": LIST });
  const { storage, journal, losses } = await launch(phone, (_, key) =>
    key.includes("set-aside") ? "fail" : undefined,
  );
  expect([losses.damaged, journal.notes]).toEqual([["notes"], [note(1, "Regretted")]]);
  await expect(storage.save({ notes: [] })).rejects.toThrow();
  expect(phone.entries["wheel-life:notes"]).toBe(LIST);
  expect(await setAsideIn(storage)).toEqual(ONLY_THE_DAMAGED);

  phone.restart();
  await storage.save({ notes: [] });
  expect(everything(phone)).not.toContain("Regretted");
  const later = (await launch(phone)).storage;
  expect(await setAsideIn(later)).toEqual(ONLY_THE_DAMAGED);

  await later.setAside.discard();
  expect(everything(phone)).not.toContain("Odd words");
});

test("a whole list that 1.0.0 set aside is cut down to its damaged records", async () => {
  const phone = holding(NEW_JOURNAL, {
    "wheel-life:set-aside:notes:393-5e:0000": LIST.slice(0, 200),
    "wheel-life:set-aside:notes:393-5e:0001": LIST.slice(200),
  });
  const unwritable = await launch(phone, (call) => (call === "setItem" ? "fail" : undefined));
  expect(await setAsideIn(unwritable.storage)).toEqual(ONLY_THE_DAMAGED);

  for (const failing of [/0001$/, /^getAllKeys/]) {
    const { storage } = await launch(phone, (call, key) =>
      failing.test(call + key) ? "fail" : undefined,
    );
    expect((await storage.setAside.read()).whole).toBe(false);
  }

  expect(await setAsideIn((await launch(phone)).storage)).toEqual(ONLY_THE_DAMAGED);
  expect(everything(phone)).not.toContain("Regretted");
});

test("text that is cut short keeps only what a restored journal lacks", async () => {
  const notes = [note(1, 'Restored },{" words'), note(2, "Newer than the copy"), note(3, "Half")];
  const phone = holding(NEW_JOURNAL, { "wheel-life:notes": JSON.stringify(notes).slice(0, -20) });
  const { storage } = await launch(phone);
  await storage.setAside.trim({ ...NEW_JOURNAL, notes: notes.slice(0, 1) });
  expect(await setAsideIn(storage)).toEqual([expect.stringMatching(/Newer than the copy.*Half/s)]);
  expect((await setAsideIn(storage)).join()).not.toContain("Restored");
});

describe("with 20 kB free, deleting works", () => {
  const { reflections, notes } = threeYears();

  test.each([
    ["beside one bad record", JSON.stringify([...reflections, {}]), "reflections"],
    ["in another list, if a whole one is damaged", JSON.stringify(reflections).slice(1), "notes"],
  ])("%s", async (_, text, name) => {
    const phone = holding(threeYears(), { "wheel-life:reflections": text });
    phone.capacity = Buffer.byteLength(everything(phone)) + 20_000;
    const { storage, journal } = await launch(phone);
    await storage.save({ [name]: journal[name].slice(1) });
    expect((await launch(phone)).journal[name]).toEqual({ reflections, notes }[name].slice(1));
  });

  test("in a split list, one record after another", async () => {
    const phone = holding(NEW_JOURNAL);
    const all = Array.from({ length: 14 }, (_, n) => note(n, `Note ${n}. ${"a".repeat(49_000)}`));
    await (await launch(phone)).storage.save({ notes: all });
    for (let left = all; left.length > 0;) {
      phone.capacity = Buffer.byteLength(everything(phone)) + 20_000;
      const { storage, journal } = await launch(phone);
      expect(journal.notes).toEqual(left);
      const at = Math.floor(left.length / 2);
      await storage.save({ notes: journal.notes.toSpliced(at, 1) });
      expect(everything(phone).includes(left[at].text)).toBe(false);
      left = left.toSpliced(at, 1);
    }
  });
});
