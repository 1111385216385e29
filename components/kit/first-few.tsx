import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useState } from "react";

import { ActionButton } from "@/components/kit/buttons";

interface FirstFewProps<Item> {
  items: readonly Item[];
  /** In place of "Show more". */
  more?: string;
  /** How many show at first. */
  few?: number;
  children: (item: Item, at: number) => ReactNode;
}

const EACH_TIME = 20;

/** The start of a list that grows with the years. */
export function FirstFew<Item>({
  items,
  more,
  few = 3,
  children,
}: FirstFewProps<Item>): ReactElement {
  const [shown, setShown] = useState(few);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <ActionButton
          label={more ?? t`Show more`}
          tone="plain"
          doubleTap="once"
          onPress={() => setShown(shown + EACH_TIME)}
        />
      )}
    </>
  );
}
