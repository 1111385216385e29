jest.mock("expo-sharing", () => jest.requireActual("../phone-files").sharing);
