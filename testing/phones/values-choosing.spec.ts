import { acceptRanking } from "@/lib/journal/values/choosing";
import { chosenInOrder } from "@/lib/journal/values/lookups";
import { edited, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

const WORDS = ["Honesty", "Kindness", "Love"];
const THREE = edited(NEW_JOURNAL, acceptRanking, WORDS);
const SEARCH = "Search, or add your own word";

function chosenWords(phone: Phone): string[] {
  const lists = { values: phone.stored("values"), chosenValues: phone.stored("chosenValues") };
  return chosenInOrder(lists).map(({ value }) => value.word);
}

async function pressInTurn(phone: Phone, ...buttons: (string | RegExp)[]): Promise<void> {
  for (const button of buttons) await phone.press(button);
}

test("a double tap lets a word go once, and Undo puts it back in its place", async ({ phone }) => {
  await phone.open({ journal: THREE, path: "/values/choose" });
  await phone.role("checkbox", /^Honesty/).doubleTap();
  expect(chosenWords(phone)).toEqual(["Kindness", "Love"]);
  await phone.press("Undo");
  expect(chosenWords(phone)).toEqual(WORDS);
});

test("two quick taps on Move up move a value two places", async ({ phone }) => {
  await phone.open({ journal: THREE, path: "/values/choose?show=chosen" });
  await phone.button("Move Love up").doubleTap();
  expect(chosenWords(phone)).toEqual(["Love", "Honesty", "Kindness"]);
});

test("Undo is withdrawn once another word has taken the place", async ({ phone }) => {
  await phone.open({ journal: THREE, path: "/values/choose" });
  await phone.role("checkbox", /^Honesty/).tap();
  expect(phone.button("Undo")).toBeShown();
  await phone.role("checkbox", /^Family/).tap();
  expect(phone.button("Undo")).not.toBeShown();
});

test("after a refund, Undo brings back a seventh value without the paywall", async ({ phone }) => {
  const journal = threeYears();
  await phone.open({ journal, path: "/values/choose?show=chosen" });
  await pressInTurn(phone, "Let Kindness go", "Let go", "Undo");
  expect(phone.stored("chosenValues")).toEqual(journal.chosenValues);
});

test("an added word is chosen, and no other spelling of it can be added", async ({ phone }) => {
  await phone.open({ journal: THREE, path: "/values/choose" });
  await phone.field(SEARCH).fill("Muße");
  await phone.button("Add “Muße”").doubleTap();
  expect(chosenWords(phone)).toEqual([...WORDS, "Muße"]);
  for (const typed of ["musse", "\u200b"]) {
    await phone.field(SEARCH).fill(typed);
    await phone.wait();
    expect(phone.role("checkbox", /^Muße/)).toBeShown();
    expect(phone.button(/^Add/)).not.toBeShown();
  }
});

test("Help me choose resumes after a kill, changes nothing until it is accepted, and can be undone", async ({
  phone,
}) => {
  const journal = edited(NEW_JOURNAL, acceptRanking, ["Joy"]);
  await phone.open({ journal, path: "/values/sort" });
  await pressInTurn(phone, "Essential", "Essential", "Not now", "Undo", "Matters");
  await phone.launch("/values/sort");
  expect(phone.text("4 of 60 sorted")).toBeShown();
  await phone.press("Finish sorting");
  await phone.role("checkbox", "Joy").tap();
  await pressInTurn(phone, "Rank 2 words", /Curiosity/);
  expect(phone.stored("values")).toHaveLength(1);
  await phone.press("Use these values");
  expect(chosenWords(phone)).toEqual(["Curiosity", "Kindness"]);
  await phone.press("Undo");
  expect(chosenWords(phone)).toEqual(["Joy"]);
});

test("a sort that 1.0.0 stored carries on", async ({ phone }) => {
  const moves = [{ did: "place", word: "Kindness", pile: "top" }];
  const storage = { "wheel-life:draft:help-me-choose": JSON.stringify(moves) };
  await phone.open({ journal: NEW_JOURNAL, storage, path: "/values" });
  await pressInTurn(phone, "Help me choose: carry on", "Essential");
  expect(phone.text("Kindness · Curiosity")).toBeShown();
});

test("a double tap sorts one word, and Undo remembers how many to keep", async ({ phone }) => {
  await phone.open({ journal: withPro(threeYears()), path: "/values/sort" });
  await phone.button("Matters").doubleTap();
  await phone.press("Finish sorting");
  expect(phone.role("checkbox").count()).toBe(7);
  await phone.press("Show 1 other to consider");
  expect(phone.role("checkbox").count()).toBe(8);
  await phone.role("radio", "6").tap();
  await pressInTurn(phone, "Rank 7 words", "Undo");
  expect(phone.role("radio", "6").isChecked()).toBe(true);
});

test("a matrix cell cycles with each tap, however quick", async ({ phone }) => {
  await phone.open({ journal: withPro(THREE), path: "/values/matrix" });
  await phone.press("Love in Career: not marked");
  await phone.button("Love in Career: supports").doubleTap();
  expect(phone.button("Love in Career: conflict")).toBeShown();
});

test("matrix headings that begin alike are numbered and given in full", async ({ phone }) => {
  const words = ["Being a good neighbour always", "Being a good neighbour at work"];
  const journal = edited(withPro(NEW_JOURNAL), acceptRanking, [...WORDS, ...words]);
  await phone.open({ journal, path: "/values/matrix" });
  expect(phone.text(`4. ${words[0]}\n5. ${words[1]}`)).toBeShown();
});

test("the matrix is filled one value at a time, beside its meaning", async ({ phone }) => {
  await phone.open({ journal: withPro({ ...threeYears(), matrixCells: [] }), path: "/values" });
  await pressInTurn(phone, /Honesty/, "Mark its areas");
  expect(phone.text("Saying the true thing kindly, and early.")).toBeShown();
  await phone.role("radio", "Honesty in Career: conflict").doubleTap();
  await phone.role("radio", "Honesty in Health: neutral").tap();
  await phone.role("radio", "Honesty in Health: neutral").tap();
  await phone.press("Next");
  await phone.role("radio", "Kindness in Career: supports").tap();
  await phone.role("radio", "All values").tap();
  expect(phone.button(/: (supports|neutral|conflict)$/).names()).toEqual([
    "Honesty in Career: conflict",
    "Kindness in Career: supports",
  ]);
});
