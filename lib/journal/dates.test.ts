import { inDateOrder } from "./dates";

test("order goes by the day where the user was, then by the instant whatever its offset", () => {
  const records = [
    { id: "tokyo, next day", localDate: "2027-01-01", createdAt: "2026-12-31T15:30:00.000Z" },
    { id: "later", localDate: "2026-12-31", createdAt: "2026-12-31T09:00:00-08:00" },
    { id: "earlier", localDate: "2026-12-31", createdAt: "2026-12-31T16:00:00.000Z" },
  ];
  expect(inDateOrder(records).map(({ id }) => id)).toEqual(["earlier", "later", "tokyo, next day"]);
});
