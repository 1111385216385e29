import { fireEvent, screen } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { threeYears, withPro } from "../journals";
import { launchApp, press, settle } from "../launch-app";
import { phoneFiles } from "../phone-files";

test("a double tap shares the year once, under its own name and with one set of margins", async () => {
  await launchApp(withPro(threeYears()), "/summary/year?year=2025");
  const button = screen.getByRole("button", { name: "Export PDF" });
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();

  expect(phoneFiles.shared).toMatchObject([
    { name: "wheel-life-2025-in-review.pdf", mimeType: "application/pdf" },
  ]);
  const { html, margins, textZoom } = JSON.parse(phoneFiles.shared[0].bytes.toString());
  expect(html).toContain("10 check-ins in 9 months.");
  const cssMargin = Number(/@page { margin: (\d+)pt/.exec(html)[1]);
  expect([margins?.top, cssMargin]).toEqual(Platform.OS === "ios" ? [44, 0] : [undefined, 44]);
  expect(textZoom).toBe(Platform.OS === "ios" ? undefined : 100);
  expect(phoneFiles.under("file:///cache/Print")).toEqual([]);
});

test("a print that fails without rejecting is reported, and the next one works", async () => {
  await launchApp(withPro(threeYears()), "/summary");
  jest.mocked(printToFileAsync).mockResolvedValueOnce({ code: "ERR_PDF_NOT_RENDERED" });
  await press("Export PDF");
  expect(screen.getByText(/^Couldn't export the PDF/)).toBeOnTheScreen();
  expect(phoneFiles.shared).toEqual([]);

  await press("Export PDF");
  expect(phoneFiles.shared).toMatchObject([
    { name: expect.stringMatching(/^wheel-life-summary-[\d-]{10}\.pdf$/) },
  ]);
});
