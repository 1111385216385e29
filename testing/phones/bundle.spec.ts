import { runInContext } from "node:vm";

import { LANGUAGES } from "@/lib/content/languages";
import { NEW_JOURNAL } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

const COUNTS = [...Array(130).keys(), 0.5, 1.5, 2.5, 1001, 1002, 1012, 3650, 20_022];
/** The only ordinals in the app. The polyfill gets some wrong from 1,000 up. */
const DAYS = [...Array(32).keys()];

test("a phone picks the plural forms that Node does, in every language", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL });
  const OnPhone: typeof Intl.PluralRules = runInContext("Intl.PluralRules", phone.app.realm);
  for (const language of LANGUAGES) {
    for (const type of ["cardinal", "ordinal"] as const) {
      const counts = type === "ordinal" ? DAYS : COUNTS;
      const [picked, expected] = [OnPhone, Intl.PluralRules].map((Rules) => {
        const rules = new Rules(language, { type });
        return counts.map((count) => `${count} ${rules.select(count)}`);
      });
      expect(picked, `${language}, ${type}`).toEqual(expected);
    }
  }
});
