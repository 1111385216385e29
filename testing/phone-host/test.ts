import { test as base, expect as baseExpect } from "@playwright/test";

import type { Os } from "./device";
import type { Locator } from "./locator";
import { Phone } from "./phone";
import { type LayOut, loadLayout } from "./views/layout";

let layOut: LayOut | undefined;

/** Playwright is only the runner here: no browser starts. */
export const test = base.extend<{ phone: Phone; os: Os }>({
  os: ["ios", { option: true }],
  phone: async ({ os }, provide) => {
    const phone = new Phone(os, (layOut ??= await loadLayout()));
    await provide(phone);
    phone.kill();
    phone.expectNoProblems();
  },
});

export const expect = baseExpect.extend({
  /** At least one match is on the screen or dialog in front. It does not wait. */
  toBeShown(locator: Locator) {
    const pass = locator.count() > 0;
    const found = `Found ${pass ? "" : "no "}${locator.description}`;
    return { pass, message: () => `${found} in:\n${locator.screen.outline()}` };
  },
});
