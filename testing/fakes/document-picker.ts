jest.mock("expo-document-picker", () => jest.requireActual("../phone-files").documentPicker);
