import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Locator, type Page } from "@playwright/test";

import type { CollectionName, Journal } from "@/lib/journal/schema";
import { storageEntries } from "@/testing/journals";
import { serveExport } from "@/testing/serve";

interface Start {
  /** Leave it out for a fresh install. */
  journal?: Journal;
  path?: string;
  /** More storage entries, or replacements. */
  storage?: Record<string, string>;
  /** The clock starts here and runs on. */
  now?: string;
  /** The browser's text size, as a multiple of the usual. */
  textScale?: number;
}

/** The web export in one browser tab, driven as a user would. */
export class App {
  constructor(readonly page: Page) {}

  async open({
    journal,
    path = "/",
    storage,
    now = "2027-01-06T12:00:00Z",
    textScale,
  }: Start = {}): Promise<void> {
    const { page } = this;
    await page.clock.setSystemTime(now);
    if (textScale) {
      const devtools = await page.context().newCDPSession(page);
      await devtools.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
    }
    await page.goto("/metadata.json");
    await page.evaluate(
      (entries) => {
        localStorage.clear();
        for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
      },
      { ...(journal && storageEntries(journal)), ...storage },
    );
    await page.goto(path);
    await expect(page.getByRole("heading").first()).toBeVisible();
  }

  /** Waits for the fonts, and for what follows a page's first frame. */
  async settled(): Promise<void> {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise((idle) => requestAnimationFrame(() => requestIdleCallback(idle)));
    });
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  /** Only what shows: screens lower in a stack stay in the page. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async press(name: string | RegExp): Promise<void> {
    await this.button(name).click();
  }

  async tab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  /** A collection that is small enough to be plain JSON under its key. */
  stored<Name extends CollectionName>(name: Name): Promise<Journal[Name]> {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key) ?? "[]"),
      `wheel-life:${name}`,
    );
  }

  /** A real finger through these points in the window. One point is a touch. */
  async drag(...points: { x: number; y: number }[]): Promise<void> {
    await expect(this.page.getByTestId("tap-shield")).toHaveCount(0);
    const devtools = await this.page.context().newCDPSession(this.page);
    for (const [at, point] of points.entries()) {
      const type = at === 0 ? "touchStart" : "touchMove";
      await devtools.send("Input.dispatchTouchEvent", { type, touchPoints: [point] });
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await devtools.detach();
  }

  /** The texts that reach past either side of the window. */
  overflowing(): Promise<string[]> {
    return this.page.evaluate(() =>
      [...document.querySelectorAll("#root [dir=auto]")].flatMap((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 ? text.textContent : [];
      }),
    );
  }

  /** Fails on any axe violation on the screen as it is now, in light and in dark. */
  async expectAccessible(): Promise<void> {
    for (const colorScheme of ["dark", "light"] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate(
        () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
      );
      // The usual mode opens a window for each run, to reach frames from other origins.
      const axe = new AxeBuilder({ page: this.page }).setLegacyMode();
      const { violations } = await axe.options({ resultTypes: ["violations"] }).analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`),
      );
      expect(found, colorScheme).toEqual([]);
    }
  }
}

/** Every test also fails if the page throws, or asks for anything beyond its own files. */
export const test = base.extend<{ app: App }, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const server = await serveExport();
      await provide(server.origin);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  app: async ({ page, context, origin }, provide) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(String(error.stack)));
    await context.route(
      (url) => url.protocol.startsWith("http") && url.origin !== origin,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
