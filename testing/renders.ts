import type { Locator, Page } from "@playwright/test";

/** The parts of React's tree that its developer tools are shown, in release builds too. */
interface Fiber {
  flags: number;
  stateNode: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
  /** The same component as it was before this commit. */
  alternate: Fiber | null;
}

interface Watched {
  onRender?: (drawn: Element | undefined) => void;
}

/** Runs in the page. Reports each component that renders, by the first element that it draws. */
function reportRenders(): void {
  const RENDERED = 1;
  const elementOf = (fiber: Fiber | null): Element | undefined =>
    fiber?.stateNode instanceof Element
      ? fiber.stateNode
      : fiber
        ? elementOf(fiber.child)
        : undefined;
  const visit = (first: Fiber | null): void => {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      if (fiber.flags & RENDERED) (window as Watched).onRender?.(elementOf(fiber));
      if (fiber.child !== fiber.alternate?.child) visit(fiber.child);
    }
  };
  const hook = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_id: number, root: { current: Fiber }) => visit(root.current),
  };
  Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
}

/** Call before the app loads. */
export async function watchRenders(page: Page): Promise<void> {
  await page.addInitScript(reportRenders);
}

/** How many components render during `work`, other than those that show inside `part`. */
export async function rendersOutside(part: Locator, work: () => Promise<unknown>): Promise<number> {
  const tally = await part.evaluateHandle((box) => {
    const counts = { inside: 0, outside: 0 };
    (window as Watched).onRender = (drawn) => {
      counts[drawn && box.contains(drawn) && drawn.checkVisibility() ? "inside" : "outside"]++;
    };
    return counts;
  });
  await work();
  const { inside, outside } = await tally.jsonValue();
  if (inside === 0) throw new Error("No render was seen at all, so the count means nothing.");
  return outside;
}
