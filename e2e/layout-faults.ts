/**
 * Runs in the page, so it holds all that it needs. Lists the text and controls that cannot be read
 * whole: cut off by a box or the window, broken inside a word, or drawn over other text.
 */
export function layoutFaults(): string[] {
  const SLACK = 2;
  const TEXT = "div[dir=auto], h1, h2, h3";
  const CONTROLS = "button, [role=radio], [role=checkbox], [role=slider], [role=tab]";
  /** A longer word may not fit a small phone at all. */
  const PLAIN_WORD = /(?<![\p{L}\d])[a-zäöüß\d]{2,12}(?![\p{L}\d])/giu;

  function isCutOff(element: Element): boolean {
    const box = element.getBoundingClientRect();
    let [across, down] = [true, true];
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      const frame = outer.getBoundingClientRect();
      // What scrolls can be reached, so the boxes further out do not hide it.
      across &&= overflowX !== "auto";
      down &&= overflowY !== "auto";
      const beside = box.left < frame.left - SLACK || box.right > frame.right + SLACK;
      const beyond = box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK;
      if (across && overflowX === "hidden" && beside) return true;
      if (down && overflowY === "hidden" && beyond) return true;
    }
    return false;
  }

  function spillsOut(text: Element): boolean {
    const shortened = getComputedStyle(text).textOverflow === "ellipsis";
    return !shortened && text.scrollWidth > text.clientWidth + SLACK;
  }

  function breaksAWord({ childNodes }: Element): boolean {
    const range = document.createRange();
    return [...childNodes].some((node) =>
      [...(node.nodeValue ?? "").matchAll(PLAIN_WORD)].some(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  function scrollerOf(element: Element | null): Element | null {
    const scrolls = !element || getComputedStyle(element).overflowY === "auto";
    return scrolls ? element : scrollerOf(element.parentElement);
  }

  function overlap(one: Element, other: Element): boolean {
    const [a, b] = [one.getBoundingClientRect(), other.getBoundingClientRect()];
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    const apart = other.contains(one) || scrollerOf(one) !== scrollerOf(other);
    return Math.min(width, height) > 3 * SLACK && !apart;
  }

  const scope = [...document.querySelectorAll("#root, [aria-modal=true]")].at(-1) ?? document;
  const shown = (selector: string): Element[] =>
    [...scope.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
  const named = (fault: string) => (element: Element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}" ${fault}`;
  // The names on a wheel's rim are turned and shortened by design, and whole in its rows.
  const texts = shown(TEXT).filter((text) => text.textContent && !text.closest("[role=img]"));

  return [
    ...shown(`${TEXT}, ${CONTROLS}`).filter(isCutOff).map(named("is cut off")),
    ...texts.filter(spillsOut).map(named("is wider than its box")),
    ...texts.filter(breaksAWord).map(named("breaks inside a word")),
    ...texts
      .filter((text, at) => texts.slice(0, at).some((earlier) => overlap(text, earlier)))
      .map(named("is drawn over other text")),
  ];
}
