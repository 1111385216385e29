import { t } from "@lingui/core/macro";
import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { goBack, PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { Scroller } from "@/components/kit/scroller";
import { useShieldOnOpenAndClose } from "@/components/kit/tap-shield";
import { HideWordsSwitch } from "@/components/share/hide-words-switch";
import { chaptersOf, type PageId, pageToShow } from "@/lib/journal/year/chapters";
import type { YearStory } from "@/lib/journal/year/story";
import { GAPS } from "@/lib/look/scales";

import { Arriving, ChapterProgress } from "./chapter-frame";
import { ClosingChapter, YearBeforeChapter } from "./closing-chapter";
import { FeelingsChapter } from "./feelings-chapter";
import { HopesChapter } from "./hopes-chapter";
import { IntentionsChapter } from "./intentions-chapter";
import { MonthsChapter } from "./months-chapter";
import { TurnChapter } from "./turn-chapter";
import { ValuesChapter } from "./values-chapter";
import { WheelChapter } from "./wheel-chapter";
import { useClosing } from "../use-closing";
import { useYearStory } from "../use-year-story";

/** The year, a page at a time. `year` and `page` are as a link wrote them. */
export function ChaptersScreen(link: { year?: string; page?: string }): ReactElement {
  const story = useYearStory(link.year);
  const [turned, setTurned] = useState({ to: link.page, from: 0 });
  const column = usePageColumn(false);
  const paddingBottom = Math.max(GAPS.loose, useSafeAreaInsets().bottom);
  useShieldOnOpenAndClose();

  const yearPage = `/summary/year?year=${story.year}` as const;
  const chapters = chaptersOf(story);
  const pages = chapters.flat();
  const page = pageToShow(pages, turned.to);
  if (!page) return <Redirect href={yearPage} />;

  const [before, next] = [pages[pages.indexOf(page) - 1], pages[pages.indexOf(page) + 1]];
  const close = (): void => goBack(yearPage);
  const buttons = (
    <Row style={[column, styles.footer, { paddingBottom }]} align="stretch">
      <FooterButton
        label={t`Back`}
        tone="tinted"
        onPress={before ? () => setTurned({ to: before, from: -1 }) : close}
      />
      {next ? (
        <FooterButton label={t`Next`} onPress={() => setTurned({ to: next, from: 1 })} />
      ) : (
        <LastButton
          year={story.year}
          saves={page === "closing" || page === "hopes"}
          onDone={close}
        />
      )}
    </Row>
  );
  return (
    <PageFrame buttons={buttons}>
      <Row gap="none" style={[column, styles.bar]}>
        <ChapterProgress chapters={chapters} page={page} />
        <HideWordsSwitch compact />
        <IconAction
          label={t`Close`}
          icon="close"
          ink="strong"
          onPress={close}
          style={styles.close}
        />
      </Row>
      {/* A page of text alone has no other way for a keyboard to scroll it. */}
      <Scroller topKey={page} tabIndex={0} contentContainerStyle={[column, styles.content]}>
        <Arriving key={page} from={turned.from}>
          <Chapter page={page} story={story} />
        </Arriving>
      </Scroller>
    </PageFrame>
  );
}

function Chapter({ page, story }: { page: PageId; story: YearStory }): ReactElement | null {
  switch (page) {
    case "wheel":
      return <WheelChapter story={story} />;
    case "months":
      return <MonthsChapter story={story} />;
    case "intentions":
      return <IntentionsChapter story={story} />;
    case "values":
      return <ValuesChapter story={story} />;
    case "feelings":
      return <FeelingsChapter story={story} />;
    case "yearBefore":
      return <YearBeforeChapter story={story} />;
    case "closing":
      return <ClosingChapter story={story} />;
    case "hopes":
      return <HopesChapter story={story} />;
    default:
      return <TurnChapter story={story} kind={page} />;
  }
}

function LastButton(props: { year: number; saves: boolean; onDone: () => void }): ReactElement {
  const { year, saves, onDone } = props;
  const { state, save } = useClosing(year);
  if (!saves || state === "empty" || state === "saved")
    return <FooterButton label={t`Done`} onPress={onDone} />;
  return <FooterButton label={t`Save review`} disabled={state === "tooLong"} onPress={save} />;
}

function FooterButton(props: Parameters<typeof ActionButton>[0]): ReactElement {
  return <ActionButton doubleTap="once" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  bar: { paddingTop: GAPS.row },
  close: { marginRight: -GAPS.loose },
  content: { paddingTop: GAPS.loose, paddingBottom: GAPS.section },
  footer: { paddingTop: GAPS.row },
  button: { flex: 1, paddingHorizontal: GAPS.tight },
});
