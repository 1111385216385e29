import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";

import { acceptRanking } from "@/lib/journal/values/choosing";
import { searchWords } from "@/lib/journal/values/word-matching";
import { wordGroups, wordsIn } from "@/lib/journal/values/words";
import { edited, NEW_JOURNAL } from "@/testing/journals";

import { searchableText } from "./value-glosses";
import { valueWord } from "./value-words";

test("a word found and chosen in German is stored in English, and shows in either", () => {
  const messages = {
    [msg({ message: "Courage", context: "value" }).id]: ["Mut"],
    [msg`Acting while afraid`.id]: ["Handeln trotz Angst"],
  };
  i18n.loadAndActivate({ locale: "de", messages });
  const found = wordsIn(searchWords(wordGroups([]), "angst", searchableText));
  const { values } = edited(NEW_JOURNAL, acceptRanking, [...found, "Muße"]);
  expect(values.map(({ word }) => word)).toEqual(["Courage", "Muße"]);
  expect(values.map(valueWord)).toEqual(["Mut", "Muße"]);
  i18n.activate("en");
  expect(values.map(valueWord)).toEqual(["Courage", "Muße"]);
});
