import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { PageFrame } from "@/components/kit/page-frame";
import { EmptyState } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { ProLock, usePaywallOnArrival } from "@/components/pro/pro-page";
import type { Value } from "@/lib/journal/schema";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { MarkKey } from "./mark-cell";
import { MatrixByValue } from "./matrix-by-value";
import { MatrixGrid } from "./matrix-grid";
import { useChosenWords } from "./use-values";

interface MatrixPageProps {
  /** The id of a value to open on, in place of the whole grid. */
  startAt?: string;
}

/** Not a `ProPage`, because marks made with Pro stay readable without it. */
export function MatrixPage({ startAt }: MatrixPageProps): ReactElement {
  usePaywallOnArrival("matrix");
  const values = useChosenWords();
  const open = useAllows("matrix");
  const marked = useJournal(({ matrixCells }) => matrixCells.length > 0);
  const readable = open || marked;
  const title = t`Values matrix`;
  if (readable && values.length > 0) {
    return (
      <PageFrame title={title}>
        <Matrix values={values} startAt={startAt} />
      </PageFrame>
    );
  }
  return (
    <Page title={title}>
      {readable ? (
        <EmptyState
          title={t`Choose your values first`}
          message={t`The matrix sets each of your values against each area of your life.`}
        >
          <ActionButton
            label={t`Choose values`}
            onPress={() => router.navigate("/values/choose")}
          />
        </EmptyState>
      ) : (
        <ProLock
          feature="matrix"
          title={t`The matrix is part of Pro`}
          message={t`See which areas of your life support each value, and which pull against it.`}
        />
      )}
    </Page>
  );
}

function Matrix({ values, startAt }: MatrixPageProps & { values: Value[] }): ReactElement {
  const open = useAllows("matrix");
  const [valueId, setValueId] = useState(startAt);
  const value = values.find(({ id }) => id === valueId);
  const guide = value
    ? t`Does each area support this value, or pull against it?`
    : t`Does each area support a value, or pull against it? Tap a cell to change its mark.`;
  const intro = (
    <>
      <PillChoice
        label={t`How to show the matrix`}
        options={[
          { value: "all", label: t`All values` },
          { value: "one", label: t({ message: "One at a time", comment: "One value at a time" }) },
        ]}
        value={value ? "one" : "all"}
        onChange={(view) => setValueId(view === "one" ? (value ?? values[0])?.id : undefined)}
      />
      <AppText>
        {open ? guide : t`Your marks are kept for you to read. Changing them is part of Pro.`}
      </AppText>
      <MarkKey />
    </>
  );
  return value ? (
    <MatrixByValue values={values} value={value} intro={intro} onMove={setValueId} />
  ) : (
    <MatrixGrid values={values} intro={intro} />
  );
}
