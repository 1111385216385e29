import { assessmentOn, NEW_JOURNAL, TWELVE_AREAS, withPro } from "@/testing/journals";
import { svgOf } from "@/testing/phone-host/modules/svg";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";
import { LATEST, WAY_BACK } from "@/testing/way-back";

const WORDS = /Sleep through|Sunday walks|hardest month|my feet|Ask for help/;

interface Drawn {
  width: number;
  viewWidth: number;
  texts: { content: string; setBySystem: boolean }[];
}

async function share(phone: Phone): Promise<Drawn & { name: string; text: string }> {
  const before = phone.files.shared.length;
  await phone.button("Share").doubleTap();
  expect(phone.files.shared.slice(before)).toMatchObject([{ mimeType: "image/png" }]);
  const { name, bytes } = phone.files.shared[before];
  const drawn: Drawn = JSON.parse(bytes.toString());
  return { ...drawn, name, text: drawn.texts.map(({ content }) => content).join("|") };
}

test("the wheel is shared without Pro, with its line only when that is added", async ({
  phone,
}) => {
  await phone.open({ journal: WAY_BACK, path: `/wheel/assessment/${LATEST.id}` });
  await phone.press("Share the wheel");
  expect(phone.role("img").name()).toBe("6 Dec 2026. Wheel: Health 9, Career 7");
  expect(phone.files.shared).toEqual([]);
  const plain = await share(phone);
  expect(plain.name).toBe("wheel-life-2026-12-06.png");
  expect(plain.text).toBe("December 2026|6 Dec · Average 8.0|Health|Career|9|7|Wheel Life");
  // iOS copies the view at its own size, so any other would crop the picture or pad it.
  expect(plain.width).toBe(phone.os === "ios" ? plain.viewWidth : 1080);

  await phone.role("switch", "Add the month's line").tap();
  expect((await share(phone)).text).toContain("|Back on my feet|");
  await phone.press("Close");
  await phone.press("Share the wheel");
  expect((await share(phone)).text).toBe(plain.text);
});

test("every name is whole in the picture, and the system sets the scripts that join", async ({
  phone,
}) => {
  const assessment = assessmentOn("2027-01-06", Array(12).fill(5), TWELVE_AREAS);
  const journal = withPro({ ...NEW_JOURNAL, lifeAreas: TWELVE_AREAS, assessments: [assessment] });
  await phone.open({ journal, path: `/wheel/assessment/${assessment.id}` });
  await phone.press("Share the wheel");
  const { text, texts } = await share(phone);
  for (const { name } of TWELVE_AREAS) expect(text).toContain(name);
  const joined = texts.filter(({ content }) => /العلاقات|சுற்/.test(content));
  expect(joined.map(({ setBySystem }) => setBySystem)).toEqual([true, true, true, true]);
});

test("a comparison and a year are shared with no words", async ({ phone }) => {
  await phone.open({ journal: withPro(WAY_BACK), path: "/wheel/compare" });
  await phone.press("Share the comparison");
  const comparison = await share(phone);
  expect(comparison.text).toMatch(/Dashed: 5 Apr 2026.*\|Health\|3.3 → 9\s*\|\+5.7\|/);
  await phone.press("Close");

  await phone.goTo("/summary/year?year=2026");
  await phone.press("Share the year");
  const poster = await share(phone);
  expect(poster.text).toMatch(/^2026\|.*\|Mar\|–\|Apr\|5.0\|.*\|Dec\|8.0\|Health\|Career\|/);
  expect(comparison.text + poster.text).not.toMatch(WORDS);
});

test("a picture that cannot be drawn or shared says so, and the next try works", async ({
  phone,
}) => {
  await phone.open({ journal: WAY_BACK, path: `/wheel/assessment/${LATEST.id}` });
  const failure = phone.text(/^Couldn't share the picture/);
  await phone.press("Share the wheel");
  svgOf(phone).drawsNothing = true;
  await phone.press("Share");
  expect(failure).toBeShown();
  svgOf(phone).drawsNothing = false;
  phone.fail("ExpoSharing.shareAsync", 1);
  await phone.press("Share");
  expect(failure).toBeShown();
  expect(phone.files.shared).toEqual([]);
  await share(phone);
  expect(failure).not.toBeShown();
});

test("one switch hides the words in Compare and the year, and is remembered", async ({ phone }) => {
  await phone.open({ journal: withPro(WAY_BACK), path: "/wheel/compare" });
  const hide = phone.role("switch", "Hide words");
  expect(phone.outline()).toMatch(WORDS);
  await hide.tap();
  expect(phone.outline()).not.toMatch(WORDS);

  await phone.launch("/wheel/compare");
  await phone.press(/^Health: 3.3 to 9/);
  expect(phone.text("Your words are hidden.")).toBeShown();
  expect(phone.outline()).not.toMatch(WORDS);
  await phone.goTo("/summary/year?year=2026");
  expect(phone.outline()).not.toMatch(WORDS);
  await hide.tap();
  await phone.tab("Wheel");
  expect(phone.text("Sunday walks")).toBeShown();
});
