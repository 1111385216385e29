import fc from "fast-check";

import { automaticName, backupsAmong, folderName } from "./file-names";
import { endsKey, keyIn, keyText } from "./recovery-key";
import { isIrreplaceable, surplusOf } from "./retention";

const keys = fc
  .uint8Array({ minLength: 16, maxLength: 16 })
  .map((bytes) => Buffer.from(bytes).toString("hex"));

describe("a recovery key", () => {
  test("shows as eight groups of four", () => {
    expect(keyText("00112233445566778899aabbccddeeff")).toBe(
      "0011 2233 4455 6677\n8899 AABB CCDD EEFF",
    );
  });

  test("is read whatever its case, spaces, dashes and look-alike letters", () => {
    const gaps = fc.constantFrom("", " ", "-", " – ", "—", "\r\n", "\u00a0", "\u3000");
    const [zeros, ones] = [fc.constantFrom(..."0oO０"), fc.constantFrom(..."1iIlLİı")];
    fc.assert(
      fc.property(keys, gaps, zeros, ones, (key, gap, zero, one) => {
        const typed = keyText(key).replace(/\s/g, gap).replace(/0/g, zero).replace(/1/g, one);
        expect([keyIn(typed), keyIn(` ${key} `)]).toEqual([key, key]);
      }),
    );
  });

  test("is refused with a digit missing, added or out of range", () => {
    fc.assert(
      fc.property(keys, (key) => {
        for (const typed of [key.slice(1), `${key}0`, `g${key.slice(1)}`, `g${key}`, ""]) {
          expect(keyIn(typed)).toBeUndefined();
        }
      }),
    );
  });

  test("is checked by its last two groups, and by no less", () => {
    const typed = ["CCDD-EEFF", "aabb ccdd eeff", "eeff", "", "0011 2233"];
    const passes = typed.map((text) => endsKey("00112233445566778899aabbccddeeff", text));
    expect(passes).toEqual([true, true, false, false, false]);
  });
});

describe("retention", () => {
  const fileOn = (days: number) => ({
    day: new Date(Date.UTC(2025, 0, 1 + days)).toISOString().slice(0, 10),
  });
  type File = ReturnType<typeof fileOn>;
  const pruned = (files: File[]): File[] => {
    const surplus = surplusOf(files);
    return files.filter((file) => !surplus.includes(file));
  };
  const keptAfter = (files: File[]): File[] =>
    files.reduce<File[]>((kept, file) => pruned([...kept, file]), []);
  const anyDays = fc.array(fc.nat(1000), { size: "max", maxLength: 80 });

  test("two years of daily backups leave three days and twelve month ends", () => {
    const kept = keptAfter(Array.from({ length: 736 }, (_, days) => fileOn(days)));
    const monthEnds = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].map(
      (day, month) => `2026-${String(month + 1).padStart(2, "0")}-${day}`,
    );
    expect(kept.map(({ day }) => day)).toEqual([
      ...monthEnds,
      "2027-01-04",
      "2027-01-05",
      "2027-01-06",
    ]);
  });

  test("each of the past twelve months keeps its last backup", () => {
    fc.assert(
      fc.property(anyDays, (days) => {
        const files = [...days.sort((a, b) => a - b), 1000].map(fileOn);
        const pastYear = files.filter(({ day }) => day >= "2026-09");
        const lastOfMonth = new Map(pastYear.map((file) => [file.day.slice(0, 7), file]));
        const kept = keptAfter(files);
        for (const file of lastOfMonth.values()) expect(kept).toContain(file);
      }),
    );
  });

  test("under any clock the last three stay, fifteen at most, and one backup ousts two at most", () => {
    fc.assert(
      fc.property(anyDays, fc.integer({ min: -20_000, max: 20_000 }), (days, wrongDay) => {
        const files = days.map(fileOn);
        const kept = keptAfter(files);
        expect(kept.slice(-3)).toEqual(files.slice(-3));
        expect(kept.length).toBeLessThanOrEqual(15);
        expect(surplusOf(kept)).toEqual([]);
        expect(surplusOf([...kept, fileOn(wrongDay)]).length).toBeLessThanOrEqual(2);
      }),
    );
  });

  test("a backup is irreplaceable after a loss, or once over half of the journal has gone", () => {
    const later = [
      { series: "a", size: 500 },
      { series: "a", size: 499 },
      { series: "b", size: 2000 },
    ];
    expect(later.map((each) => isIrreplaceable({ series: "a", size: 1000 }, each))).toEqual([
      false,
      true,
      true,
    ]);
  });
});

test("automatic backups are ordered by their number, whatever the clock said", () => {
  const names = [
    automaticName("2031-01-01", 9),
    "wheel-life-backup-2027-01-06.json",
    automaticName("2027-01-06", 10),
    ".Trash",
  ];
  expect(backupsAmong(names).map(({ name }) => name)).toEqual([names[2], names[0]]);
});

test("a folder is named only where its address tells", () => {
  const own =
    "content://com.android.externalstorage.documents/tree/primary%3AMy%20files%2FB%C3%BCro/";
  expect(folderName(own)).toBe("My files/Büro");
  expect(folderName("content://org.example.documents/tree/7%3A1204/")).toBeUndefined();
});
