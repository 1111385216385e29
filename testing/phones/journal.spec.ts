import { EVERY_TEXT } from "@/testing/every-text";
import { inventJournal } from "@/testing/invent-journal";
import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { ownPro } from "@/testing/phone-host/modules/billing";
import { announcementsOf } from "@/testing/phone-host/modules/settings";
import { expect, test } from "@/testing/phone-host/test";

const JOURNAL = "/summary/journal";

test("each kind of entry opens where it lives, and Back returns to the search", async ({
  phone,
}) => {
  await phone.open({ journal: EVERY_TEXT, path: "/summary" });
  await phone.press("Journal");
  for (const name of [
    ...["older line", "older want", "ticked", "well", "note", "moment", "present meaning"],
    ...["former meaning", "goal", "done", "open", "keep", "frozen title", "anchor"],
    ...["affirmation", "vision"],
  ]) {
    const words = `«${name}»`;
    await phone.field("Search").fill(words);
    await phone.press(new RegExp(words));
    expect(phone.field("Search")).not.toBeShown();
    const typed = phone
      .role("textbox")
      .all()
      .map((field) => field.value());
    expect([...phone.texts(), ...typed].join("\n")).toContain(words);
    expect(phone.role("tab", "Summary").isSelected()).toBe(true);
    await phone.back();
    expect(phone.field("Search").value()).toBe(words);
  }
});

test("a screen reader hears each half of a reflection after its own prompt", async ({ phone }) => {
  await phone.open({ journal: threeYears(), path: JOURNAL });
  expect(phone.button(/^Going well, .+, Want to change, .+, 20 Dec 2026$/)).toBeShown();
  expect(phone.button(/Want to change, .+, Going well/)).not.toBeShown();
});

test("an edit and a deletion show in the results at once", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: JOURNAL });
  expect(phone.text("Nothing here yet")).toBeShown();
  await phone.field("Search").type("CELLO");
  expect(phone.text("0 found")).toBeShown();

  await phone.press("New note");
  await phone.field("Note").fill("Große Muße, and a Céllo.");
  await phone.press("Back");
  expect(phone.text("1 found")).toBeShown();
  expect(announcementsOf(phone)).toContain("1 found");

  await phone.press(/^Große Muße/);
  await phone.field("Note").fill("Two cellos");
  await phone.press("Back");
  await phone.press(/^Two cellos/);
  await phone.press("Delete note");
  await phone.press("Delete");
  expect(phone.text("0 found")).toBeShown();
});

test("two reviews of one day can be told apart, until one is deleted", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/summary" });
  for (const button of ["Save review", "Save", "Save review", "Save", "Journal"]) {
    await phone.press(button);
  }
  expect(phone.text("Review · 2 of 2")).toBeShown();
  await phone.press(/^Review · 1 of 2/);
  expect(phone.text(/\(1 of 2\)$/)).toBeShown();
  await phone.press("Delete review");
  await phone.press("Delete");
  expect(phone.text("Review")).toBeShown();
});

test("far down the timeline, an edit keeps the place and a search starts at the top", async ({
  phone,
}) => {
  await phone.open({ journal: threeYears(), path: JOURNAL });
  const note = phone.button(/, Note, \d+ Aug 2026$/).nth(0);
  await note.scrollTo();
  await phone.wait(1000);
  const { y } = note.box();
  await note.tap();
  await phone.field("Note").fill("Rewritten");
  await phone.press("Back");
  expect(note.name()).toMatch(/^Rewritten/);
  expect(note.box().y).toBe(y);

  await phone.field("Search").type("e");
  expect(phone.button("Any kind").obstacle()).toBeUndefined();
});

test("without Pro an older check-in has no scores, and its words can be changed", async ({
  phone,
}) => {
  await phone.open({ journal: EVERY_TEXT, path: `${JOURNAL}?q=older` });
  expect(phone.text("2 found")).toBeShown();
  await phone.press(/^«older line»/);
  expect(phone.outline()).not.toMatch(/3\.7|1\.9/);
  await phone.press(/^Edit line/);
  expect(phone.outline()).not.toMatch(/3\.7|1\.9/);
  await phone.field("What do you notice?").fill("");
  await phone.press("Done");
  await phone.press("Back");
  expect(phone.text("1 found")).toBeShown();

  ownPro(phone);
  await phone.open({ journal: withPro(EVERY_TEXT), path: `${JOURNAL}?q=older` });
  await phone.press(/^«older line»/);
  expect(phone.outline()).toMatch(/3\.7/);
});

test("a search that begins before ten years are prepared ends with the whole count", async ({
  phone,
}) => {
  const lived = inventJournal("diligent", 10);
  const notes = lived.notes.map((note, at) =>
    at % 100 === 0 ? { ...note, text: `${note.text} A theremin (*).` } : note,
  );
  await phone.open({ journal: { ...lived, notes }, path: `${JOURNAL}?q=theremin%20(*` });
  await phone.wait(1000);
  expect(phone.text(`${Math.ceil(notes.length / 100)} found`)).toBeShown();
});

test("Summary quotes what was written about a year ago, for as long as that is true", async ({
  phone,
}) => {
  await phone.open({ journal: EVERY_TEXT, path: "/summary", now: "2027-03-06T12:00:00Z" });
  await phone.press(/^About a year ago.*«well».*Going well · Health · 1 Mar 2026$/);
  expect(phone.field("Going well").value()).toBe("«well»");
  await phone.press("Back");

  await phone.moveTo("background");
  await phone.set({ now: "2027-05-06T12:00:00Z" });
  await phone.moveTo("active");
  expect(phone.text("About a year ago")).not.toBeShown();
});
