import { threeYears, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

test("Compare takes a picked assessment, and a row opens to the user's words", async ({
  phone,
}) => {
  const journal = withPro(threeYears());
  await phone.open({ journal, path: `/wheel/compare?from=${journal.assessments[0].id}` });
  await phone.press(/^Career: 5.8 to 10, up 4.2/);
  expect(phone.text(journal.reflections[0].goingWell)).toBeShown();

  await phone.press(/^Later: /);
  await phone.role("radio", /^20 Nov 2026/).tap();
  expect(phone.button(/^Career: 5.8 to 9, up 3.2/)).toBeShown();
});
