import { assessmentOn, threeYears, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

const journal = withPro(threeYears());

test("the year opens from Summary, tells its story, and another can be chosen", async ({
  phone,
}) => {
  const assessments = [...journal.assessments, assessmentOn("2099-03-05", [1])];
  await phone.open({
    journal: { ...journal, assessments },
    path: "/summary",
    now: "2027-03-01T12:00:00Z",
  });
  await phone.press("Year in review");
  expect(phone.text("14 assessments in 12 months.")).toBeShown();
  expect(phone.label(/^The way back: Spirit, 8 to 3 to 8/)).toBeShown();
  expect(phone.label(/^Largest rise: Fun & Recreation, 0 to 10/)).toBeShown();
  expect(phone.label(/^Largest dip: Family & Friends, 9 to 1,/)).toBeShown();
  await phone.press("What you set out to do");
  expect(phone.text("Met on 20 Jul · 6 steps done")).toBeShown();
  await phone.back();

  await phone.role("radio", "2025").tap();
  expect(phone.label("Weakest area: Relationships, Environment")).toBeShown();
  await phone.press(/^December: /);
  await phone.press("Assessment of 31 Dec 2025");
  await phone.press("Compare");
  expect(phone.button("Earlier: 31 Dec 2025")).toBeShown();
  await phone.back();
  await phone.back();
  expect(phone.text("10 assessments in 9 months.")).toBeShown();
});

test("an empty month takes an earlier wheel, and the year shows it on return", async ({
  phone,
}) => {
  await phone.open({ journal, path: "/summary/year?year=2025" });
  const emptyMonths = phone.button(/: no assessment\. Add an earlier wheel$/);
  expect(emptyMonths.count()).toBe(3);
  await emptyMonths.nth(0).tap();
  await phone.press("Save");
  expect(phone.text("11 assessments in 10 months.")).toBeShown();
  expect(emptyMonths.count()).toBe(2);
});

test("closing answers survive a kill and a failed save, and return the next year", async ({
  phone,
}) => {
  await phone.open({ journal, path: "/summary/year?year=2025" });
  expect(phone.button("Save review").isDisabled()).toBe(true);
  await phone.field("What to keep").fill("Sunday walks");
  await phone.wait(5000);
  await phone.launch("/summary/year?year=2025");

  phone.storage.fault = (call) => (call === "setItem" ? "fail" : undefined);
  await phone.press("Save review");
  expect(phone.text(/^Couldn't save that/)).toBeShown();
  expect(phone.field("What to keep").value()).toBe("Sunday walks");

  phone.storage.fault = () => undefined;
  await phone.press("Save review");
  await phone.launch("/summary/year?year=2026");
  expect(phone.text(/^Closing 2025, you wrote$/i)).toBeShown();
  expect(phone.text("Sunday walks")).toBeShown();
  expect(phone.field("What to keep").value()).toBe("");
});

test("drafts that 1.0.0 kept open, and the year that they close counts its own steps", async ({
  phone,
}) => {
  const storage = {
    "wheel-life:draft:year-end:2026": JSON.stringify({ keep: "Swims", letGo: "", focus: "" }),
    "wheel-life:draft:review": JSON.stringify("A steady month"),
  };
  await phone.open({ journal, storage, path: "/summary/year?year=2026" });
  await phone.press("Save review");
  await phone.press("Open this review");
  expect(phone.text("Swims")).toBeShown();
  expect(phone.label("Steps done: 17")).toBeShown();

  await phone.launch("/summary");
  await phone.press("Save review");
  expect(phone.text(/will need Pro/)).not.toBeShown();
  await phone.button("Save").doubleTap();
  expect(phone.stored("reviews").slice(journal.reviews.length)).toMatchObject([
    { yearEnd: { keep: "Swims" } },
    { comment: "A steady month" },
  ]);
});
