import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { EmptyState } from "@/components/kit/panel";
import { ProLock, usePaywallOnArrival } from "@/components/pro/pro-page";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { MatrixGrid } from "./matrix-grid";
import { useChosenWords } from "./use-values";

const TITLE = "Values matrix";

/** Not a `ProPage`, because marks made with Pro stay readable without it. */
export function MatrixPage(): ReactElement {
  usePaywallOnArrival("matrix");
  const values = useChosenWords();
  const open = useAllows("matrix");
  const marked = useJournal(({ matrixCells }) => matrixCells.length > 0);
  const readable = open || marked;
  if (readable && values.length > 0) return <MatrixGrid title={TITLE} values={values} />;
  return (
    <Page title={TITLE}>
      {readable ? (
        <EmptyState
          title="Choose your values first"
          message="The matrix sets each of your values against each area of your life."
        >
          <ActionButton label="Choose values" onPress={() => router.navigate("/values/choose")} />
        </EmptyState>
      ) : (
        <ProLock
          feature="matrix"
          title="The matrix"
          message="See which areas of your life support each value, and which pull against it."
        />
      )}
    </Page>
  );
}
