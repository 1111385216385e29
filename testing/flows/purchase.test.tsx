import { act, fireEvent, screen } from "@testing-library/react-native";

import { type Edit, needsPro } from "@/lib/journal/edits/edit";
import type { Journal } from "@/lib/journal/schema";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { LAUNCH_CHECK_DELAY_MS } from "@/lib/state/purchase";

import { NEW_JOURNAL, storageEntries, withPro } from "../journals";
import { press, relaunchApp, settle } from "../launch-app";
import { phoneStorage } from "../phone-storage";

interface Script {
  owned: boolean;
  outcome: "success" | "cancelled" | "unreachable" | "pending";
}

function scriptStore(script: Script): void {
  phoneStorage.values.set("wheel-life:local-store", JSON.stringify(script));
}

async function relaunch(path?: string): Promise<void> {
  await relaunchApp(path);
  await settle(LAUNCH_CHECK_DELAY_MS);
}

async function launch(
  script: Script,
  path = "/paywall",
  journal: Journal = NEW_JOURNAL,
): Promise<void> {
  phoneStorage.reset(storageEntries(journal));
  scriptStore(script);
  await relaunch(path);
}

function storedIsPro(): boolean {
  return JSON.parse(phoneStorage.entries["wheel-life:settings"] ?? "").isPro;
}

const paywall = () => screen.queryByRole("heading", { name: "Wheel Life Pro" });

const proOnlyEdit: Edit<void> = ({ settings }) =>
  settings.isPro
    ? { changes: { settings: { ...settings, palette: "bought" } } }
    : needsPro("goals");

async function blockAnEdit(): Promise<void> {
  await launch({ owned: false, outcome: "success" }, "/wheel");
  act(() => void apply(proOnlyEdit, undefined));
  await settle();
}

describe("Buy", () => {
  test("unlocks Pro, closes the paywall and carries on with the blocked action", async () => {
    await blockAnEdit();
    expect(screen.getByRole("heading", { name: "Look further ahead" })).toBeOnTheScreen();
    expect(screen.getByText(/No money is charged/)).toBeOnTheScreen();
    await press("Buy Pro for £9.99");
    await settle();
    expect(paywall()).toBeNull();
    expect(storedIsPro()).toBe(true);
    expect(currentJournal().settings.palette).toBe("bought");
  });

  test("going back drops the blocked action", async () => {
    await blockAnEdit();
    await press("Back");
    expect(paywall()).toBeNull();
    expect(currentJournal().settings).toEqual(NEW_JOURNAL.settings);
  });

  test("Get Pro opens the one paywall, which nothing else opens over", async () => {
    await launch({ owned: false, outcome: "success" }, "/more");
    await press("Get Pro");
    act(() => void apply(proOnlyEdit, undefined));
    await settle();
    await press("Back");
    expect(paywall()).toBeNull();
  });

  test("a cancelled purchase changes nothing", async () => {
    await launch({ owned: false, outcome: "cancelled" });
    const before = phoneStorage.entries;
    await press(/^Buy/);
    expect(phoneStorage.entries).toEqual(before);
    expect(screen.getByRole("button", { name: /^Buy/ })).toBeEnabled();
  });

  test("an unreachable store says so, and can be tried again", async () => {
    await launch({ owned: false, outcome: "unreachable" });
    await press("Buy Pro");
    expect(screen.getByText("Store unavailable, try later")).toBeOnTheScreen();
    expect(storedIsPro()).toBe(false);
    scriptStore({ owned: false, outcome: "success" });
    await press(/^Buy/);
    expect(storedIsPro()).toBe(true);
  });

  test("a pending purchase unlocks Pro at the launch after its approval", async () => {
    await launch({ owned: false, outcome: "pending" });
    await press(/^Buy/);
    expect(screen.getByText(/^Your purchase is pending/)).toBeOnTheScreen();
    await relaunch();
    expect(storedIsPro()).toBe(false);
    scriptStore({ owned: true, outcome: "success" });
    await relaunch();
    expect(storedIsPro()).toBe(true);
  });

  test("a purchase that could not be saved is granted at the next launch", async () => {
    await launch({ owned: false, outcome: "success" });
    phoneStorage.fault = (call, key) =>
      call === "setItem" && key === "wheel-life:settings" ? "fail" : undefined;
    await press(/^Buy/);
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(paywall()).toBeOnTheScreen();
    phoneStorage.restart();
    await relaunch();
    expect(storedIsPro()).toBe(true);
  });

  test("a double tap asks the store once", async () => {
    await launch({ owned: false, outcome: "success" });
    let purchases = 0;
    phoneStorage.fault = (call, key) =>
      void (call === "setItem" && key.endsWith("local-store") && purchases++);
    const buy = screen.getByRole("button", { name: /^Buy/ });
    act(() => [1, 2].forEach(() => fireEvent.press(buy)));
    await settle();
    expect(purchases).toBe(1);
  });
});

describe("Restore", () => {
  test("unlocks Pro that the store account owns", async () => {
    await launch({ owned: true, outcome: "success" });
    await press("Restore purchase");
    expect(storedIsPro()).toBe(true);
    expect(paywall()).toBeNull();
  });

  test("says when there is nothing to restore", async () => {
    await launch({ owned: false, outcome: "success" });
    await press("Restore purchase");
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
    expect(storedIsPro()).toBe(false);
  });

  test("is suggested at launch, which never grants Pro itself", async () => {
    await launch({ owned: true, outcome: "success" });
    expect(screen.getByText(/^You already own Pro/)).toBeOnTheScreen();
    expect(storedIsPro()).toBe(false);
    await press("Unlock");
    expect(storedIsPro()).toBe(true);
  });
});

describe("the launch check", () => {
  const pro = withPro(NEW_JOURNAL);

  test("withdraws Pro after a refund, and says so", async () => {
    await launch({ owned: false, outcome: "success" }, "/wheel", pro);
    expect(currentJournal()).toEqual(NEW_JOURNAL);
    expect(screen.getByText(/no longer lists Pro/)).toBeOnTheScreen();
  });

  test("keeps Pro when the store is unreachable", async () => {
    await launch({ owned: false, outcome: "unreachable" }, "/paywall", pro);
    expect(storedIsPro()).toBe(true);
    expect(screen.getByRole("heading", { name: "Pro is yours" })).toBeOnTheScreen();
  });
});
