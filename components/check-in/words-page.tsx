import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { SideBySide } from "@/components/kit/flow";
import { Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { hasFocus } from "@/lib/journal/check-in/lookups";
import { dayOf } from "@/lib/journal/dates";
import { dateText } from "@/lib/language/dates";

import { FocusCard } from "./focus-card";
import { LineField, useLineFits } from "./line-field";
import type { CheckInPageProps } from "./linked-check-in";
import { LivedValues } from "./lived-values";

/** A check-in's line, focus and values, to change at any time. It shows no scores, and is free. */
export function WordsPage({ assessment, tab }: CheckInPageProps): ReactElement {
  const { id } = assessment;
  const fits = useLineFits(id);
  return (
    <Page
      title={t`Check-in`}
      wide
      action={<ActionButton label={t`Done`} disabled={!fits} onPress={() => goBack(`/${tab}`)} />}
    >
      <Tag text={dateText(dayOf(assessment))} />
      <SideBySide
        first={<LineField id={id} />}
        second={
          hasFocus(assessment) ? (
            <FocusCard assessment={assessment} tab={tab} looksBack />
          ) : (
            <ActionButton
              label={t`Choose a focus`}
              tone="tinted"
              onPress={() => router.navigate(`/${tab}/focus/${id}`)}
            />
          )
        }
      />
      <AfterFirstFrame>
        <LivedValues assessment={assessment} kind="subheading" />
      </AfterFirstFrame>
    </Page>
  );
}
