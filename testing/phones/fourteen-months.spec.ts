import { liveFourteenMonths } from "@/testing/fourteen-months";
import { NEW_JOURNAL, withPro } from "@/testing/journals";
import { ownPro } from "@/testing/phone-host/modules/billing";
import { expect, test } from "@/testing/phone-host/test";

for (const isPro of [false, true]) {
  test(`fourteen months ${isPro ? "with" : "without"} Pro`, async ({ phone }) => {
    test.slow();
    if (isPro) ownPro(phone);
    await phone.install({ journal: withPro(NEW_JOURNAL, isPro) });
    await liveFourteenMonths({
      isPro,
      hasPhone: true,
      async visit(day) {
        phone.kill();
        await phone.set({ now: `${day}T19:30:00Z` });
        await phone.launch();
      },
      tap: (role, name) => phone.role(role, name).tap(),
      fill: (field, text) => phone.field(field).fill(text),
      nudge: (area, up) => phone.role("slider", area).act(up ? "increment" : "decrement"),
      async sees(role, name, count = 1) {
        const found = role === "text" ? phone.text(name) : phone.role(role, name);
        if (count > 0) expect(found).toBeShown();
        expect(found.names(), found.description).toHaveLength(count);
      },
    });
    const assessments = phone.stored("assessments");
    expect(assessments.filter(({ line }) => line)).toHaveLength(13);
    expect(assessments.filter(({ focus }) => focus?.outcome)).toHaveLength(7);
    expect(assessments.filter(({ lived }) => lived)).toHaveLength(5);
  });
}
