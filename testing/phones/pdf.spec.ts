import { threeYears, withPro } from "@/testing/journals";
import { printerOf } from "@/testing/phone-host/modules/file-transfers";
import { expect, test } from "@/testing/phone-host/test";

const journal = withPro(threeYears());

test("a double tap shares the chosen sections once, under its own name and with one set of margins", async ({
  phone,
}) => {
  await phone.open({ journal, path: "/summary/year?year=2025" });
  await phone.press("What to include");
  await phone.role("checkbox", "How it felt").tap();
  await phone.button("Export PDF").doubleTap();

  expect(phone.files.shared).toMatchObject([
    { name: "wheel-life-2025-in-review.pdf", mimeType: "application/pdf" },
  ]);
  const { html, margins, textZoom } = JSON.parse(phone.files.shared[0].bytes.toString());
  expect(html).toContain("10 assessments in 9 months.");
  expect(html).toContain("Turning points");
  expect(html).not.toContain("How it felt");
  expect(phone.text("What to include")).not.toBeShown();
  const cssMargin = Number(/@page { margin: (\d+)pt/.exec(html)[1]);
  expect([margins?.top, cssMargin]).toEqual(phone.os === "ios" ? [44, 0] : [undefined, 44]);
  expect(textZoom).toBe(phone.os === "ios" ? undefined : 100);
  expect(phone.files.under("file:///cache/Print")).toEqual([]);
});

test("a print that fails without rejecting is reported, and the next one works", async ({
  phone,
}) => {
  await phone.open({ journal, path: "/summary" });
  printerOf(phone).rendersNothing = true;
  await phone.press("Export PDF");
  expect(phone.text(/^Couldn't export the PDF/)).toBeShown();
  expect(phone.files.shared).toEqual([]);

  printerOf(phone).rendersNothing = false;
  await phone.button("Export PDF").doubleTap();
  expect(phone.files.shared).toMatchObject([{ name: "wheel-life-summary-2027-01-06.pdf" }]);
  expect(phone.text(/^Couldn't export the PDF/)).not.toBeShown();
});

test("a year exported with its words hidden says that they are left out", async ({ phone }) => {
  await phone.open({ journal, path: "/summary/year?year=2025" });
  await phone.role("switch", "Hide words").tap();
  await phone.press("Export PDF");
  expect(phone.files.shared[0].bytes.toString()).not.toContain("How it felt");
  expect(phone.text("Your words are hidden, so the PDF leaves them out.")).toBeShown();
});
