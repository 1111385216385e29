/** Chance that a seed repeats. */
export class Dice {
  constructor(private state: number) {}

  below(bound: number): number {
    this.state = (this.state * 48271) % 2147483647;
    return Math.floor((this.state / 2147483647) * bound);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }

  id(): string {
    return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => this.below(16).toString(16));
  }

  prose(lines: readonly string[], count: number): string {
    const first = this.below(lines.length);
    return Array.from({ length: count }, (_, at) => lines[(first + at) % lines.length]).join(" ");
  }
}
