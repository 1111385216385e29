jest.mock("@/modules/store-billing/app-store-billing", () => ({
  appStoreBilling: () => jest.requireActual("../phone-stores").linkedStores.apple,
}));

jest.mock("@/modules/store-billing/play-billing", () => ({
  playBilling: () => jest.requireActual("../phone-stores").linkedStores.google,
}));
