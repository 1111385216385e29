jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "GB", decimalSeparator: "." }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
