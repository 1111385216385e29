import { contextOn, edited, NEW_JOURNAL, threeYears } from "@/testing/journals";

import { deleteAffirmation, setUseInBreathing, writeAffirmation } from "./edits";
import { runEdit } from "../edits/edit";

test("a new affirmation is trimmed and used in breathing, and counts emoji once", () => {
  const text = "🌱".repeat(200);
  const { affirmations } = edited(NEW_JOURNAL, writeAffirmation, { text: ` ${text}\n` });
  expect(affirmations).toMatchObject([{ text, useInBreathing: true }]);
});

test.each([" \n", "x".repeat(201)])("blank or overlong text is refused", (text) => {
  expect(runEdit(NEW_JOURNAL, writeAffirmation, { text }, contextOn())).toMatchObject({
    refused: "rule",
  });
});

test("rewording, toggling and deleting touch only their own record", () => {
  const journal = threeYears();
  const [first, second] = journal.affirmations;
  const { id } = second!;
  expect(edited(journal, writeAffirmation, { id, text: "I can rest." }).affirmations).toEqual([
    first,
    { ...second, text: "I can rest." },
  ]);
  expect(edited(journal, setUseInBreathing, { id, useInBreathing: true }).affirmations).toEqual([
    first,
    { ...second, useInBreathing: true },
  ]);
  expect(edited(journal, deleteAffirmation, id).affirmations).toEqual([first]);
});
