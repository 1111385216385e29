jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/build/NotificationPermissions.types"),
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("../phone-notifications").notificationsApi,
}));

beforeEach(() => jest.requireActual("../phone-notifications").phoneNotifications.reset());
