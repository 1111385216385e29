import { screen } from "@testing-library/react-native";

import { NEW_JOURNAL, withPro } from "../journals";
import { launchApp, settle } from "../launch-app";
import { CROWDED_JOURNAL, PARAMETER, pathsOf, ROUTES } from "../routes";

const JOURNALS = [
  ["full", CROWDED_JOURNAL, ROUTES],
  ["full, after a refund", withPro(CROWDED_JOURNAL, false), ROUTES],
  ["empty", withPro(NEW_JOURNAL), ROUTES.filter((route) => !PARAMETER.test(route))],
];

afterEach(() => jest.restoreAllMocks());

describe.each(JOURNALS)("on a journal that is %s", (_, journal, routes) => {
  test.each(routes.flatMap(pathsOf))("%s opens with no fault or warning", async (path) => {
    const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
    await launchApp(journal, path);
    await settle(1000);

    expect(screen.getAllByRole("heading")).not.toEqual([]);
    expect(screen.queryByText(/^(Not found|Something went wrong)$/)).toBeNull();
    expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });
});
