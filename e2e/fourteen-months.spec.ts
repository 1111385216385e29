import { liveFourteenMonths } from "@/testing/fourteen-months";
import { NEW_JOURNAL, withPro } from "@/testing/journals";

import { expect, test } from "./app";

// Thirteen bursts of confetti would only slow it down.
test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const isPro of [false, true]) {
  test(`fourteen months ${isPro ? "with" : "without"} Pro`, async ({ app, page }) => {
    test.slow();
    await app.open({ journal: withPro(NEW_JOURNAL, isPro), now: "2026-01-10T12:00:00Z" });
    await liveFourteenMonths({
      isPro,
      hasPhone: false,
      async visit(day) {
        await page.clock.setSystemTime(`${day}T19:30:00Z`);
        await page.goto("/");
      },
      tap: (role, name) => page.getByRole(role, { name, exact: true }).click(),
      fill: (field, text) => app.field(field).fill(text),
      nudge: (name, up) =>
        page.getByRole("slider", { name, exact: true }).press(up ? "ArrowRight" : "ArrowLeft"),
      sees: (role, name, count = 1) =>
        expect(
          role === "text"
            ? page.getByText(name, { exact: true }).filter({ visible: true })
            : page.getByRole(role, { name, exact: true }),
        ).toHaveCount(count),
    });
  });
}
