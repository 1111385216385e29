import { previewOf } from "./summary";

test("a preview joins paragraphs, unless that would mix their directions", () => {
  expect(previewOf("Rain\nToday was good!")).toBe("Rain Today was good!");
  expect(previewOf("שלום עולם\nToday was good!")).toBe("שלום עולם…");
  expect(previewOf("\nשלום עולם\n")).toBe("שלום עולם");
});
