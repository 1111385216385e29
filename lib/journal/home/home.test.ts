import fc from "fast-check";

import { inventJournal } from "@/testing/invent-journal";
import { assessmentOn, NEW_JOURNAL } from "@/testing/journals";

import { invitationIn } from "./offer";
import { isCheckInDue } from "./timing";
import { reviewWithYearsFocus, valueOfTheDay } from "./words";

const { values, chosenValues } = inventJournal("brief", 0.1);
const DISMISSIBLE = ["checkIn", "export", "compare", "year", "values"];
const dayAt = (days) => new Date(Date.UTC(2026, 8, 1 + days)).toISOString().slice(0, 10);
const closing = (year, focus = "") => ({ yearEnd: { year, keep: "Sundays", letGo: "", focus } });

function situation({ today, days, score = 6, closed = [], hasValues = true, settings, ...rest }) {
  return {
    today,
    journal: {
      assessments: days.map((day) => assessmentOn(day, [score])),
      settings: { ...NEW_JOURNAL.settings, ...settings },
    },
    laterLists: {
      values,
      chosenValues: hasValues ? chosenValues : [],
      reviews: closed.map((year) => closing(year)),
    },
    cutShort: false,
    dismissals: {},
    ...rest,
  };
}

const days = fc.noBias(fc.integer({ min: 0, max: 200 })).map(dayAt);
const reminders = { reminderOn: fc.boolean(), reminderDay: fc.integer({ min: 1, max: 28 }) };
const situations = fc
  .record({
    today: days,
    days: fc.uniqueArray(days, { maxLength: 4 }),
    score: fc.constantFrom(2, 6, 8),
    closed: fc.subarray([2025, 2026]),
    hasValues: fc.boolean(),
    settings: fc.record({ isPro: fc.boolean(), ...reminders }),
    backup: fc.constantFrom(undefined, undefined, undefined, "export", "question", "trouble"),
    cutShort: fc.constantFrom(false, false, false, true),
    dismissals: fc.dictionary(fc.constantFrom(...DISMISSIBLE), days, { maxKeys: 2 }),
  })
  .map(situation);
const OFTEN = { numRuns: 1500 };

test.each([
  ["2027-01-06", [], {}, undefined],
  ["2027-01-06", [], { backup: "trouble" }, "trouble"],
  ["2027-03-31", ["2027-03-01"], {}, undefined],
  ["2027-04-01", ["2027-03-01"], {}, "checkIn"],
  ["2027-04-26", ["2027-03-30"], {}, undefined],
  ["2027-04-27", ["2027-03-30"], {}, "checkIn"],
  ["2027-04-05", ["2027-03-30"], { settings: { reminderOn: true, reminderDay: 5 } }, "checkIn"],
  ["2027-05-05", ["2027-03-05"], {}, "checkIn"],
  ["2027-06-05", ["2027-03-05"], {}, "welcome"],
  ["2027-04-05", ["2027-03-05", "2099-01-01"], {}, "checkIn"],
  ["2027-04-05", ["2099-01-01"], {}, undefined],
  ["2027-03-05", ["2027-03-05"], { cutShort: true, backup: "question" }, "resume"],
  ["2027-04-05", ["2027-03-05"], { cutShort: true }, "checkIn"],
  ["2027-04-05", ["2027-03-05"], { backup: "question" }, "question"],
  ["2027-03-05", ["2027-03-05"], { backup: "export", hasValues: false }, "export"],
  ["2027-03-05", ["2027-03-05"], { hasValues: false }, "values"],
  ["2027-03-05", ["2027-02-05", "2027-03-05"], {}, "compare"],
  ["2027-03-05", ["2027-02-05", "2027-03-05"], { settings: { isPro: true } }, undefined],
  ["2027-03-05", ["2027-02-05", "2027-03-05"], { score: 3 }, undefined],
  ["2027-03-05", ["2027-01-05", "2027-02-05", "2027-03-05"], {}, undefined],
  ["2026-12-14", ["2026-12-05"], {}, undefined],
  ["2026-12-15", ["2026-12-05"], {}, "year"],
  ["2026-12-15", ["2026-12-05"], { closed: [2026] }, undefined],
  ["2026-12-15", ["2026-12-05"], { score: 3 }, undefined],
  ["2027-01-01", ["2026-12-05"], { dismissals: { year: "2026-12-20" } }, "year"],
  ["2027-01-31", ["2026-03-05", "2026-04-05", "2027-01-20"], {}, "year"],
  ["2027-02-01", ["2026-03-05", "2026-04-05", "2027-01-20"], {}, undefined],
  ["2027-01-31", ["2027-01-20"], {}, undefined],
])("on %s, after %j and with %j, the offer is %s", (today, days, rest, offer) => {
  expect(invitationIn(situation({ today, days, ...rest })).offer).toBe(offer);
});

test("a dismissal leaves the day quiet and that offer away for the month, or Compare's for good", () => {
  const seen = new Set();
  const kindOf = ({ offer }) => (offer === "welcome" ? "checkIn" : offer);
  fc.assert(
    fc.property(situations, days, (before, anyDay) => {
      const kind = kindOf(invitationIn(before));
      if (!DISMISSIBLE.includes(kind)) return;
      seen.add(kind);
      const after = { ...before, dismissals: { ...before.dismissals, [kind]: before.today } };
      expect(invitationIn(after)).toMatchObject({ offer: undefined, loud: false });
      const today = kind === "compare" ? anyDay : before.today.slice(0, 8) + anyDay.slice(8);
      expect(kindOf(invitationIn({ ...after, today }))).not.toBe(kind);
    }),
    OFTEN,
  );
  expect(seen).toEqual(new Set(DISMISSIBLE));
});

test("a failed backup always shows, and nothing that can be dismissed hides the question", () => {
  fc.assert(
    fc.property(situations, (any) => {
      expect(invitationIn({ ...any, backup: "trouble" }).offer).toBe("trouble");
      fc.pre(any.journal.assessments.length > 0);
      expect(invitationIn({ ...any, backup: "question", cutShort: false }).offer).toBe("question");
    }),
  );
});

test("the lists that arrive after the first frame change nothing that it showed", () => {
  fc.assert(
    fc.property(situations, (whole) => {
      const { offer, ...first } = invitationIn({ ...whole, laterLists: undefined });
      expect(invitationIn(whole)).toMatchObject({ ...first, ...(offer && { offer }) });
    }),
    OFTEN,
  );
});

test("a check-in falls due in the next calendar month, and then stays due", () => {
  fc.assert(
    fc.property(fc.nat(800), fc.record(reminders), (last, settings) => {
      const later = Array.from({ length: 100 }, (_, at) => dayAt(last - 5 + at));
      const due = later.filter((day) => isCheckInDue(dayAt(last), day, settings));
      expect(due).toEqual(later.slice(-due.length));
      expect(new Date(due[0]).getUTCMonth()).toBe((new Date(dayAt(last)).getUTCMonth() + 1) % 12);
    }),
  );
});

test("each described value has its day before any comes again, and no other shows", () => {
  fc.assert(
    fc.property(fc.subarray([...chosenValues]), fc.nat(800), (described, start) => {
      const lists = {
        values,
        chosenValues: chosenValues.map((each) =>
          described.includes(each) ? each : { ...each, meaning: " " },
        ),
      };
      const shown = chosenValues.flatMap((_, at) => valueOfTheDay(lists, dayAt(start + at)) ?? []);
      const round = shown.slice(0, described.length || undefined).map(({ rank }) => rank);
      expect(round.sort()).toEqual(described.map(({ rank }) => rank));
    }),
  );
});

test("last year's focus shows through January only, and only if one was named", () => {
  const reviews = [closing(2025), closing(2026, "Sleep")];
  const days = ["2026-01-10", "2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01", "2028-01-10"];
  expect(days.filter((day) => reviewWithYearsFocus(reviews, day))).toEqual(days.slice(2, 4));
});
