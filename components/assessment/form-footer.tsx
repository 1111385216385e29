import { plural, t } from "@lingui/core/macro";
import { router, useNavigation, usePathname } from "expo-router";
import { StackActions } from "expo-router/react-navigation";
import type { ReactElement, RefObject } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { goBack } from "@/components/kit/page-frame";
import { moveFocusTo } from "@/lib/device/focus";
import { areasLeft, draftScore, questionTurn } from "@/lib/journal/assessment/draft";
import { assessmentById } from "@/lib/journal/assessment/lookups";
import { areaName } from "@/lib/language/names";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { changeForm, type OpenForm, saveForm, useFormPart } from "@/lib/state/assessment";
import { beginCheckIn } from "@/lib/state/check-in";
import { currentJournal } from "@/lib/state/journal-store";

interface FooterProps {
  form: OpenForm;
  /** The area's heading in Questions, where Back and Next send the focus. */
  heading: RefObject<View | null>;
}

export function FormFooter({
  form,
  heading,
  style,
}: FooterProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(GAPS.loose, useSafeAreaInsets().bottom);
  const byQuestions = useFormPart(form, (draft) => draft.mode === "questions");
  const left = useFormPart(form, (draft) => areasLeft(draft, form.areas).length);
  const inWheelTab = usePathname().startsWith("/wheel");
  const stack = useNavigation();
  const save = async (): Promise<void> => {
    const before = currentJournal();
    const { id } = await saveForm(form);
    if (!id) return;
    // The form cannot say whether it replaced one, since the day may have changed under it.
    if (form.kind !== "today" || assessmentById(before, id)) return goBack();
    beginCheckIn(id);
    // By name, since a link is first matched against every route.
    if (inWheelTab) return stack.dispatch(StackActions.replace("reflect"));
    goBack();
    router.navigate("/wheel/reflect", { withAnchor: true });
  };
  return (
    <View style={[style, styles.footer, { paddingBottom }]}>
      <Row wrap>
        {byQuestions && <QuestionTurns form={form} heading={heading} />}
        <Row style={styles.grows}>
          {left > 0 && (
            <AppText kind="small" ink="soft" maxFontSizeMultiplier={1.3} style={styles.left}>
              {plural(left, { one: "# left", other: "# left" })}
            </AppText>
          )}
          <ActionButton
            label={t`Save`}
            disabled={left > 0}
            doubleTap="once"
            onPress={save}
            style={styles.grows}
          />
        </Row>
      </Row>
    </View>
  );
}

function QuestionTurns({ form, heading }: FooterProps): ReactElement {
  const styles = useStyles();
  const draft = useFormPart(form, (whole) => whole);
  const { area, before, next } = questionTurn(draft, form.areas);
  const scored = area && draftScore(draft, area) !== undefined;
  const turnTo = (askedId: string | undefined): void => {
    changeForm(form, (now) => ({ ...now, askedId }));
    // Once the new heading is there. Without this, its statements would lie behind the focus.
    requestAnimationFrame(() => heading.current && moveFocusTo(heading.current));
  };
  const name = before && areaName(before);
  return (
    <>
      <IconAction
        label={name ? t`Previous area: ${name}` : t`Previous area`}
        icon="left"
        ink="strong"
        disabled={!before}
        doubleTap="once"
        onPress={() => turnTo(before?.id)}
        style={styles.back}
      />
      <ActionButton
        label={t`Next`}
        tone={scored && next ? "solid" : "tinted"}
        disabled={!next}
        doubleTap="once"
        onPress={() => turnTo(next?.id)}
        style={styles.next}
      />
    </>
  );
}

const useStyles = themedStyles((look) => ({
  footer: { paddingTop: GAPS.row },
  grows: { flexGrow: 1 },
  next: { flexGrow: 3 },
  left: { marginLeft: GAPS.tight },
  back: {
    height: "auto",
    minHeight: 46,
    alignSelf: "stretch",
    borderRadius: CORNERS.control,
    borderWidth: 1,
    borderColor: look.hairline,
  },
}));
