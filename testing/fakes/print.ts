jest.mock("expo-print", () => ({
  // The "PDF" holds the options it was rendered with, so a test can read what was shared.
  printToFileAsync: jest.fn(async (options: object) => {
    const uri = "file:///cache/Print/rendered.pdf";
    jest.requireActual("../phone-files").phoneFiles.put(uri, JSON.stringify(options));
    return { uri, numberOfPages: 1 };
  }),
}));
