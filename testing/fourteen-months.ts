import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";

type Name = string | RegExp;
type Role = "button" | "checkbox" | "heading" | "img" | "radio" | "tab";

/** The app on a phone or in a browser, just after onboarding. */
export interface User {
  isPro: boolean;
  hasPhone: boolean;
  /** A new launch. */
  visit: (day: string) => Promise<void>;
  tap: (role: Role, name: Name) => Promise<void>;
  fill: (field: string, text: string) => Promise<void>;
  nudge: (slider: string, up: boolean) => Promise<void>;
  /** Fails unless so many show. */
  sees: (role: Role | "text", name: Name, count?: number) => Promise<void>;
}

const OFFERS = {
  due: "Time for your monthly check-in",
  question: "What if you lose this phone?",
  export: "Export a backup?",
  compare: "There is now something to compare",
  year: "Look back on 2026",
  values: "What matters most to you?",
};
const ANY_OFFER = new RegExp(`^(Welcome back|${Object.values(OFFERS).join("|")})`);
const MEANING = "Doing it while afraid";

/** From January 2026: each month's lowest area, and how its focus went. May is missed. */
const MONTHS = [
  ["January", "Fun & Recreation", "It happened"],
  ["February", "Health", "Partly"],
  ["March", "Career", "skips"],
  ["April", "Finances", "Not this time"],
  ["May"],
  ["June", "Environment", "It happened"],
  ["July", "Relationships", "Partly"],
  ["August", "Health", "skips"],
  ["September", "Career", "skips"],
  ["October", "Finances", "skips"],
  ["November", "Health", "skips"],
  ["December", "Personal Growth", "It happened"],
  ["January", "Career", "Partly"],
  ["February", "Health", "skips"],
] as const;

interface Plan {
  want: string;
  step: string;
  outcome: string;
}

/** Lives the months, and keeps its own account of what the screens should say. */
class Journey {
  private scores = new Map(DEFAULT_AREAS.map(({ name }) => [name, 5]));
  private plan?: Plan;
  private hasValue = false;

  constructor(private readonly user: User) {}

  async live(): Promise<void> {
    const { user } = this;
    let count = 0;
    for (const [at, [month, lowest, outcome]] of MONTHS.entries()) {
      if (!lowest) continue;
      await user.visit(new Date(Date.UTC(2026, at, 10)).toISOString().slice(0, 10));
      await this.expectOffer(at > 0 && "due");
      if (month === "July" && user.isPro) await this.swapAnArea();
      await this.press(at > 0 ? "New assessment" : "Rate my areas");
      const fall = (this.scores.get(lowest) ?? 0) - 4;
      await this.rate(lowest);
      await this.lookBack();
      await user.fill("What do you notice?", `Month ${at} in a line`);
      if (outcome === "skips") await this.press("Skip");
      else await this.makePlan(lowest, { want: `Wish ${at}`, step: `Step ${at}`, outcome });

      await user.sees("heading", month);
      await user.sees("button", `Month ${at} in a line`);
      await user.sees("button", user.isPro && at > 0 ? `${lowest} 4, down ${fall}` : `${lowest} 4`);
      await this.expectHome(`10 ${month.slice(0, 3)}`);
      await user.sees("text", "Sleep before midnight", Number(user.isPro && at === 12));
      await this.answerOffers(at, ++count);
      if (outcome === "It happened") await user.tap("checkbox", `Step ${at}, next step`);
      if (month === "December") await this.endTheYear();
    }
  }

  private async press(...buttons: Name[]): Promise<void> {
    for (const button of buttons) await this.user.tap("button", button);
  }

  private async expectOffer(offer: keyof typeof OFFERS | false): Promise<void> {
    await this.user.sees("heading", "Your areas");
    if (offer) await this.user.sees("heading", OFFERS[offer]);
    await this.user.sees("heading", ANY_OFFER, offer ? 1 : 0);
  }

  private async dismiss(offer: keyof typeof OFFERS): Promise<void> {
    await this.expectOffer(offer);
    await this.press("Not now");
  }

  private wheel(): string {
    return `Wheel: ${[...this.scores].map((entry) => entry.join(" ")).join(", ")}`;
  }

  /** One area drops to 4, and last time's lowest rises to 6. */
  private async rate(lowest: string): Promise<void> {
    for (const [area, before] of this.scores) {
      const score = area === lowest ? 4 : before === 4 ? 6 : before;
      for (let left = Math.abs(score - before); left > 0; left--) {
        await this.user.nudge(area, score > before);
      }
      this.scores.set(area, score);
    }
    await this.press("Save");
  }

  private async lookBack(): Promise<void> {
    const { user, plan } = this;
    await user.sees("button", "Skip");
    await user.sees("img", this.wheel());
    await user.sees("radio", "Partly", plan ? 1 : 0);
    if (!plan) return;
    await user.sees("text", plan.want);
    await user.sees("text", plan.step);
    await user.sees("checkbox", /next step$/, Number(plan.outcome !== "It happened"));
    await user.tap("radio", plan.outcome);
    this.plan = undefined;
  }

  private async makePlan(lowest: string, plan: Plan): Promise<void> {
    const { user } = this;
    await this.press("Next");
    await user.sees("heading", lowest);
    await user.fill("Want to change", plan.want);
    await this.press("Save");
    if (this.hasValue) {
      await user.sees("text", MEANING);
      await user.tap("radio", /^4/);
      await this.press("Next");
    }
    await user.fill("One small step", plan.step);
    await this.press("Done");
    this.plan = plan;
  }

  private async expectHome(date: string): Promise<void> {
    const { user, plan } = this;
    const average = [...this.scores.values()].reduce((sum, score) => sum + score) / 8;
    await user.sees("button", new RegExp(`^${date}\\w?, Average ${average.toFixed(1)}$`));
    await user.sees("img", this.wheel());
    await user.sees("heading", /^Your focus/, plan ? 1 : 0);
    await (plan ? user.sees("text", plan.want) : user.sees("button", "Choose a focus"));
    await user.sees("text", MEANING, Number(this.hasValue));
  }

  private async answerOffers(at: number, checkIns: number): Promise<void> {
    const { isPro, hasPhone } = this.user;
    if (hasPhone && checkIns === 1) {
      await this.expectOffer("question");
      await this.press("Keep it on this phone only");
    } else if (hasPhone && checkIns % 3 === 1) await this.dismiss("export");
    if (at < 2) await this.dismiss(at === 1 && !isPro ? "compare" : "values");
    if (at === 2) await this.chooseAValue();
    if (at === 12 && !isPro) return this.expectOffer("year");
    await this.expectOffer(false);
  }

  private async chooseAValue(): Promise<void> {
    await this.expectOffer("values");
    await this.press("Choose values");
    await this.user.tap("checkbox", /^Courage/);
    await this.press("Done", /Courage/);
    await this.user.fill("What it means to me", MEANING);
    await this.press("Done");
    await this.user.tap("tab", "Wheel");
    this.hasValue = true;
  }

  /** The one that goes is the present focus's. */
  private async swapAnArea(): Promise<void> {
    await this.user.tap("tab", "More");
    await this.press(/^Life areas/, "Add area");
    await this.user.fill("Name", "Spirit");
    await this.press("Save", "Environment", "Deactivate");
    await this.user.tap("tab", "Wheel");
    this.scores.delete("Environment");
    await this.user.sees("img", `${this.wheel()}, Spirit not rated`);
    this.scores.set("Spirit", 5);
  }

  private async endTheYear(): Promise<void> {
    await this.user.visit("2026-12-28");
    if (!this.user.isPro) return this.dismiss("year");
    await this.expectOffer("year");
    await this.press("Year in review");
    await this.user.fill("One focus for next year", "Sleep before midnight");
    await this.press("Save review", "Back");
    await this.user.tap("tab", "Wheel");
    await this.expectOffer(false);
  }
}

export function liveFourteenMonths(user: User): Promise<void> {
  return new Journey(user).live();
}
