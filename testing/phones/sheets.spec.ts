import { NEW_JOURNAL } from "@/testing/journals";
import { tapNotification } from "@/testing/phone-host/modules/notifications";
import { expect, test } from "@/testing/phone-host/test";

import { hasPro, launchOn, refund } from "./purchase-store";
import { withReminder } from "./reminder-settings";

test.describe("a sheet whose Save meets the paywall, since Pro ended while it was open", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.open({ journal: withReminder(NEW_JOURNAL), path: "/paywall" });
    await phone.press(/^Buy/);
    await launchOn(phone, "2027-01-07", "/more/areas");
    await phone.press("Add area");
    await phone.field("Name").fill("Music");
    refund(phone);
    // Android believes a refund only once Play has left the purchase out for some days.
    for (const day of [10, 15, 20, 25]) {
      await phone.moveTo("background");
      await phone.set({ now: `2027-01-${day}T12:00:00Z` });
      await phone.moveTo("active");
    }
    expect(hasPro(phone)).toBe(false);
    await phone.press("Save");
    expect(phone.button(/^Buy/)).toBeShown();
  });

  test("comes back with its text, and a purchase finishes its save", async ({ phone }) => {
    await phone.back();
    expect(phone.field("Name").value()).toBe("Music");
    await phone.press("Save");
    await phone.press(/^Buy/);
    expect(phone.field("Name")).not.toBeShown();
    expect(phone.stored("lifeAreas").slice(8)).toMatchObject([{ name: "Music" }]);
  });

  test("is closed along with the paywall by a reminder, and keeps its draft", async ({ phone }) => {
    await tapNotification(phone);
    expect(phone.role("slider", "Health")).toBeShown();
    expect(phone.storage.entries["wheel-life:draft:area:new"]).toContain("Music");
  });
});
