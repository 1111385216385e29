import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useOffersDiscard } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { useWindowShape } from "@/components/kit/window-shape";
import { GAPS } from "@/lib/look/scales";
import { type OpenForm, useFormPart } from "@/lib/state/assessment";

import { AnswersWheel, AreaQuestions } from "./area-questions";
import { AreaSliders } from "./area-sliders";
import { DateChip } from "./date-chip";
import { FormFooter } from "./form-footer";
import { FormNotices } from "./form-notices";
import { LastScoresToggle, ModeBar, StartAgain } from "./form-options";
import { RatingWheel } from "./rating-wheel";
import { useFormLayout } from "./use-form-layout";
import { useFormScroll } from "./use-form-scroll";

/** Both modes share one frame, so that the mode toggle keeps its place and its focus. */
export function AssessmentPage({ form }: { form: OpenForm }): ReactElement {
  const styles = useStyles();
  const bySliders = useFormPart(form, (draft) => draft.mode === "slider");
  const askedId = useFormPart(form, (draft) => draft.askedId);
  const offersDiscard = useOffersDiscard(form.draft);
  const { largeText, gutter } = useWindowShape();
  const { pinned, split, width, wheelSize } = useFormLayout();
  const column = usePageColumn(split);
  const { scrollProps, contentRef, inHandRef, showInHand } = useFormScroll(
    `${askedId} ${bySliders}`,
  );

  const top = (
    <Column gap="tight">
      <ModeBar form={form}>{!offersDiscard && <StartAgain form={form} />}</ModeBar>
      {bySliders && (
        <RatingWheel form={form} size={wheelSize} scrolls={!pinned} onLift={showInHand} />
      )}
      {bySliders && form.hasLastTime && <LastScoresToggle />}
      {!bySliders && split && <AnswersWheel form={form} size={wheelSize} named />}
    </Column>
  );
  const titles = { today: t`New assessment`, earlier: t`Earlier wheel`, correction: t`Correction` };
  return (
    <PageFrame
      title={titles[form.kind]}
      action={!largeText && <DateChip form={form} />}
      wide={split}
      buttons={
        <FormFooter
          form={form}
          heading={inHandRef}
          style={[column, split && { paddingLeft: width + 2 * gutter }]}
        />
      }
    >
      <GestureHandlerRootView style={[styles.fill, split && [column, styles.split]]}>
        {pinned && (
          <View style={split ? { width } : [column, bySliders && styles.pinned]}>{top}</View>
        )}
        {/* As a second column it takes over the gutter, where a scroll bar has room. */}
        <ScrollView {...scrollProps} style={[styles.fill, split && { marginRight: -gutter }]}>
          <View ref={contentRef} collapsable={false} style={[column, styles.content]}>
            {largeText && <DateChip form={form} />}
            {!pinned && top}
            <FormNotices form={form} />
            {bySliders ? (
              <AreaSliders form={form} width={width} inHandRef={inHandRef} />
            ) : (
              <AreaQuestions form={form} heading={inHandRef} withWheel={!split} />
            )}
          </View>
        </ScrollView>
      </GestureHandlerRootView>
    </PageFrame>
  );
}

const useStyles = themedStyles((look) => ({
  fill: { flex: 1, minWidth: 0 },
  split: { flexDirection: "row" },
  pinned: { paddingBottom: GAPS.tight, borderBottomWidth: 1, borderColor: look.hairline },
  content: { gap: GAPS.loose, paddingVertical: GAPS.row },
}));
