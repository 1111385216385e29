import { expect, test } from "@/testing/phone-host/test";

import { FORMS, JOURNAL, launchAt } from "./keyboard-forms";

// A recovery key is a secret, and must never be stored as a draft.
for (const form of FORMS.filter(({ name }) => !name.includes("recovery key"))) {
  test(`${form.name} outlasts a kill while typing`, async ({ phone }) => {
    const field = phone.role("textbox").nth(0);
    await phone.install({ journal: JOURNAL });
    await launchAt(phone, form);

    // With no warning, steady typing loses at most its last word.
    await field.fill("A");
    await field.type(" walk by the river");
    await launchAt(phone, form);
    expect(field.value()).toMatch(/^A walk by the/);

    // From the app switcher, it loses nothing.
    await field.fill("A swim");
    await phone.moveTo(phone.os === "ios" ? "inactive" : "background", 0);
    await launchAt(phone, form);
    expect(field.value()).toBe("A swim");
  });
}
