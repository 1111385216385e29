import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus, Platform } from "react-native";

import type { Journal } from "@/lib/journal/schema";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";

import { NEW_JOURNAL, threeYears, withPro } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { phoneFiles } from "../phone-files";
import { phoneStorage } from "../phone-storage";

const SHELF = `file:///${Platform.OS === "ios" ? "cache" : "documents"}/safety-copies`;
const OFFER = "Restore your journal?";
const JOURNAL = threeYears();
const listeners = new Set<(state: AppStateStatus) => void>();

beforeAll(() => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

async function leaveAndReturn(): Promise<void> {
  for (const state of ["background", "active"] as const) {
    act(() => listeners.forEach((listener) => listener(state)));
    await settle();
  }
}

async function change(changes: Partial<Journal>): Promise<void> {
  await act(() => apply(() => ({ changes }), undefined));
}

/** Two refreshes, which are enough to push out any copy that is not protected. */
async function keepWriting(): Promise<void> {
  for (const count of [1, 2]) {
    await change({ anchors: JOURNAL.anchors.slice(0, count) });
    await leaveAndReturn();
  }
}

async function restoreFromMore(): Promise<void> {
  await relaunchApp("/more");
  for (const name of ["Restore copy", "Replace"]) {
    await press(name);
    await settle(100);
  }
}

async function startWithCopy(): Promise<void> {
  await launchApp(withPro(JOURNAL));
  await leaveAndReturn();
}

test("a copy is written only when something changed, and two are kept", async () => {
  await startWithCopy();
  const first = phoneFiles.under(SHELF);
  expect(first).toHaveLength(1);
  await relaunchApp();
  await leaveAndReturn();
  expect(phoneFiles.under(SHELF)).toEqual(first);

  await keepWriting();
  expect(phoneFiles.under(SHELF)).toHaveLength(2);
  expect(phoneFiles.under(SHELF)).not.toContain(first[0]);

  const latest = phoneFiles.under(SHELF);
  await change(NEW_JOURNAL);
  await leaveAndReturn();
  expect(phoneFiles.under(SHELF)).toEqual(latest);
});

test("after a wipe the last whole copy is offered, past a kill and a corrupted file", async () => {
  await startWithCopy();
  await change({ notes: [] });
  await leaveAndReturn();
  phoneFiles.read(phoneFiles.under(SHELF)[1]).fill(0, 500, 504);
  await change({ goals: [] });
  phoneFiles.writeFault = "kill";
  await leaveAndReturn();

  phoneFiles.restart();
  await launchApp();
  expect(screen.getByText(OFFER)).toBeOnTheScreen();
  await press("Restore this copy");
  await settle(100);
  await relaunchApp("/more");
  expect(currentJournal()).toEqual(JOURNAL);
  expect(screen.queryByText(/^Safety copy from/)).toBeNull();
});

test("a declined copy outlives a new journal, until it is restored or discarded", async () => {
  await startWithCopy();
  await launchApp();
  for (const name of ["Not now", "Next", "Next", "Start"]) await press(name);
  await keepWriting();
  await restoreFromMore();
  expect(currentJournal()).toEqual(JOURNAL);

  // Now it is the journal begun in between whose copies are kept.
  await press("Discard copy");
  await press("Discard");
  expect(screen.queryByText(/^Safety copy from/)).toBeNull();
  expect(phoneFiles.under(SHELF)).toHaveLength(1);
});

const failToReadNotes = (): void => {
  phoneStorage.fault = (call, key) =>
    call === "getItem" && key === "wheel-life:notes" ? "fail" : undefined;
};

test.each([
  ["damaged", () => phoneStorage.values.set("wheel-life:notes", "[{"), ["Not now", "OK"]],
  ["unreadable", failToReadNotes, ["Not now", "Go on without", "Go on without"]],
  ["silently dropped", () => phoneStorage.values.delete("wheel-life:notes"), []],
])("a journal with %s notes never replaces the good copy", async (_, spoil, buttons) => {
  await startWithCopy();
  spoil();
  await relaunchApp();
  await leaveAndReturn();
  for (const name of buttons) {
    fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
    await settle();
  }
  await keepWriting();
  expect(currentJournal().notes).toEqual([]);

  phoneStorage.restart();
  await restoreFromMore();
  expect(currentJournal()).toEqual(withPro(JOURNAL));
});

test("the offer goes when a failed read succeeds after all, and no copy is set apart", async () => {
  await startWithCopy();
  failToReadNotes();
  await relaunchApp("/more");
  expect(screen.getByText(OFFER)).toBeOnTheScreen();
  phoneStorage.restart();
  await press("Try again");
  expect(screen.getByText("Not exported yet")).toBeOnTheScreen();
  expect(screen.queryByText(/^Safety copy from/)).toBeNull();
});
