// A bare host view stands for the native picker; `pickWhen` sends it the event that a phone would.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props: object) =>
    jest.requireActual("react").createElement("DateTimePicker", { ...props, testID: "picker" }),
}));
