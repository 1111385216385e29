import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Panel, Section } from "@/components/kit/panel";
import { conflictFinding, supportFinding } from "@/lib/journal/values/findings";
import { conflictSentences, supportSentences } from "@/lib/language/matrix";
import { GAPS } from "@/lib/look/scales";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
import { useJournal } from "@/lib/state/journal-store";

/** What the matrix shows, in sentences. */
export function MatrixFindings(): ReactElement {
  const journal = useJournal((whole) => whole);
  const latest = useLatestAssessment();
  const support = supportSentences(supportFinding(journal));
  const conflicts = conflictSentences(latest && conflictFinding(journal, latest));
  const paddingBottom = GAPS.section + useSafeAreaInsets().bottom;
  return (
    <Column gap="section" style={[useStyles().findings, { paddingBottom }]}>
      <Finding title={t`Least support`} lines={support} />
      <Finding title={t`Conflicts in low areas`} lines={conflicts} />
    </Column>
  );
}

function Finding({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <Section title={title}>
      <Panel featured>
        {lines.map((line, at) => (
          <AppText key={at} kind="words">
            {line}
          </AppText>
        ))}
      </Panel>
    </Section>
  );
}

const useStyles = themedStyles((look) => ({
  // Slides over the sticky headings, which React Native puts at 10.
  findings: { zIndex: 11, paddingTop: GAPS.section, backgroundColor: look.ground },
}));
