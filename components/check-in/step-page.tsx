import { t } from "@lingui/core/macro";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useKeyboardHeight } from "@/components/kit/keyboard";
import { Page } from "@/components/kit/page";
import { usePageColumn } from "@/components/kit/page-frame";
import { SegmentBar } from "@/components/kit/segment-bar";
import { useWindowShape } from "@/components/kit/window-shape";
import { moveFocusTo } from "@/lib/device/focus";
import { GAPS } from "@/lib/look/scales";
import type { CheckInPlace } from "@/lib/state/check-in";

/** Where a step stands in its check-in, and the ways on from it. */
export interface Course {
  place: CheckInPlace;
  /** From 1. */
  number: number;
  total: number;
  move: (to: Partial<CheckInPlace>) => void;
  next: (noting?: Partial<CheckInPlace>) => void;
  back: () => void;
  leave: () => void;
}

interface StepPageProps {
  course: Course;
  title?: string;
  /** In place of a plain Next. */
  button?: ReactNode;
  children: ReactNode;
}

export function StepPage({ course, title, button, children }: StepPageProps): ReactElement {
  const { place, number, total } = course;
  const column = usePageColumn(true);
  const { hasColumns, columnWidth, gutter } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useKeyboardHeight() > 0 ? GAPS.row : Math.max(GAPS.loose, bottom);
  const start = useRef<View>(null);
  // The button that was pressed has gone, and a screen reader would be left nowhere.
  useEffect(() => {
    if (start.current) moveFocusTo(start.current);
  }, []);
  return (
    <Page
      title={title ?? t`Reflect`}
      wide
      topKey={place.areaId}
      onBack={course.back}
      action={<ActionButton label={t`Skip`} tone="plain" onPress={course.leave} />}
      buttons={
        <View
          style={[
            column,
            styles.footer,
            { paddingBottom },
            hasColumns && { paddingLeft: columnWidth + 2 * gutter },
          ]}
        >
          {button ?? <ActionButton label={t`Next`} doubleTap="once" onPress={course.next} />}
        </View>
      }
    >
      {number > 1 && <StepsBack back={course.back} />}
      <Column gap="inset">
        {total > 1 && (
          <View
            ref={start}
            accessible
            role="group"
            tabIndex={-1}
            aria-label={t`Step ${number} of ${total}`}
            style={styles.progress}
          >
            <Row>
              <SegmentBar done={number} total={total} />
            </Row>
          </View>
        )}
        {children}
      </Column>
    </Page>
  );
}

/** Makes the phone's own Back go a step back, and not leave the screen. */
function StepsBack({ back }: Pick<Course, "back">): null {
  const screen = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    ["GO_BACK", "POP"].includes(action.type) ? back() : screen.dispatch(action),
  );
  return null;
}

const styles = StyleSheet.create({
  footer: { paddingTop: GAPS.row },
  progress: { outlineWidth: 0, outlineStyle: "solid" },
});
