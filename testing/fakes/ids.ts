jest.mock("@/lib/device/ids", () => ({ newId: jest.requireActual("node:crypto").randomUUID }));
