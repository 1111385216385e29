import { LANGUAGES } from "@/lib/content/languages";
import { LIST_NAMES } from "@/lib/journal/schema";
import { translatorInto } from "@/testing/catalogs";
import { NEW_JOURNAL, testId } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";
import { sampleJournal } from "@/testing/sample";

const de = translatorInto("de");
const journal = sampleJournal("2027-01-06");

for (const language of LANGUAGES) {
  test(`each tab and the year open in ${language}`, async ({ phone }) => {
    const say = translatorInto(language);
    await phone.open({ journal, locales: [`${language}-CH`] });
    expect(phone.button(say("New assessment"))).toBeShown();
    for (const tab of ["Values", "Compass", "More", "Summary"]) await phone.tab(say(tab, "tab"));
    await phone.press(say("Year in review"));
    expect(phone.button(say("Export PDF"))).toBeShown();
  });
}

test("the first of the phone's languages that the app has is used, or else English", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, locales: ["he-IL", "de-AT"] });
  expect(phone.text(de("No ratings yet"))).toBeShown();
  await phone.open({ journal: NEW_JOURNAL, locales: ["th-TH"] });
  expect(phone.text("No ratings yet")).toBeShown();
});

test("More overrides the phone at once and for good, and changes no record", async ({ phone }) => {
  await phone.open({ journal, path: "/more" });
  const records = () => JSON.stringify(["settings", ...LIST_NAMES].map((n) => phone.stored(n)));
  const before = records();
  await phone.press(/^Language/);
  await phone.role("radio", "Deutsch").tap();
  expect(phone.button(de("Import backup"))).toBeShown();

  await phone.launch("/more");
  await phone.press(new RegExp(`^${de("Language")}`));
  await phone.role("radio", de("Same as the device")).tap();
  expect(phone.button("Import backup")).toBeShown();
  expect(records()).toBe(before);
});

test("an export's notice is not left behind in the old language", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  await phone.press("Export backup");
  expect(phone.text("Backup exported")).toBeShown();
  await phone.press(/^Language/);
  await phone.role("radio", "Deutsch").tap();
  expect(phone.button(de("Export backup"))).toBeShown();
  expect(phone.texts()).not.toContain("Backup exported");
});

test("a value is found in the language shown, and its backup opens in another", async ({
  phone,
}) => {
  const ja = translatorInto("ja");
  const courage = de("Courage", "value");
  const own = { id: testId(1), word: courage, custom: true };
  const start = { journal: { ...NEW_JOURNAL, values: [own] }, path: "/values/choose" };
  await phone.open({ ...start, locales: ["de-DE"] });
  for (const word of [de("Honesty", "value"), courage]) {
    await phone.field(de("Search, or add your own word")).fill(word);
    await phone.wait(100);
    const matches = phone.role("checkbox", new RegExp(`^${word}\\b`));
    expect(matches.count()).toBe(1);
    await matches.tap();
  }
  await phone.launch("/more");
  await phone.press(de("Export backup"));
  const [backup] = phone.files.shared;

  await phone.open({ journal: NEW_JOURNAL, path: "/more", locales: ["ja-JP"] });
  phone.files.nextPick = backup.bytes;
  await phone.press(ja("Import backup"));
  await phone.press(ja("Replace"));
  await phone.launch("/values");
  expect(phone.stored("values")).toMatchObject([own, { word: "Honesty", custom: false }]);
  expect(phone.texts()).toEqual(expect.arrayContaining([ja("Honesty", "value"), courage]));
});
