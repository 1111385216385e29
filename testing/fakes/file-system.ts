jest.mock("expo-file-system", () => jest.requireActual("../phone-files").fileSystem);

beforeEach(() => jest.requireActual("../phone-files").phoneFiles.reset());
