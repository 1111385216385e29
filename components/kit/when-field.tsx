import { t } from "@lingui/core/macro";
import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { useIsLocked } from "@/lib/device/lock-status";
import { localDateAt } from "@/lib/journal/dates";
import { dateText, timeText } from "@/lib/language/dates";
import { currentRegion } from "@/lib/language/region";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

import { AppText } from "./app-text";
import { Column } from "./flow";
import { themedStyles, useLook } from "./look";
import { Pill } from "./pills";
import { Tap } from "./tap";
import { useDismissal } from "./use-dismissal";

export interface WhenFieldProps {
  label: string;
  mode: "date" | "time";
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string | undefined;
  onChange: (value: string) => unknown;
  /** A browser's field can be emptied. Without this, it goes back to its value. */
  onClear?: () => void;
  /** The first and last dates that can be chosen. */
  min?: string;
  max?: string;
  /** Draws it as a pill with this text. */
  chip?: string;
}

/** A date or a time, chosen with the platform's own picker. */
export function WhenField({
  label,
  mode,
  value,
  onChange,
  min,
  max,
  chip,
}: WhenFieldProps): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const today = useToday();
  const locked = useIsLocked();
  const [open, setOpen] = useState(false);
  useDismissal(() => setOpen(false), { open });
  const isDate = mode === "date";
  const unset = isDate ? t`Choose a date` : t`Choose a time`;
  const shown = chip ?? (value === undefined ? unset : isDate ? dateText(value) : timeText(value));
  // Noon, because a clock change can skip midnight.
  const start = isDate ? `${value ?? today}T12:00` : `${today}T${value ?? "12:00"}`;
  const button = {
    "aria-label": `${label}: ${shown}`,
    onPress: (): void => {
      Keyboard.dismiss();
      setOpen(true);
    },
  };

  return (
    <Column gap="none">
      {chip ? (
        <Pill role="button" label={chip} icon="down" {...button} />
      ) : (
        <Column>
          <AppText kind="caps" aria-hidden>
            {label}
          </AppText>
          <Tap style={styles.field} {...button}>
            <AppText kind="words" ink={value === undefined ? "quiet" : "strong"}>
              {shown}
            </AppText>
          </Tap>
        </Column>
      )}
      <DateTimePickerModal
        isVisible={open && !locked}
        mode={mode}
        date={dayjs(start).toDate()}
        minimumDate={min ? dayjs(min).toDate() : undefined}
        maximumDate={max ? dayjs(max).endOf("day").toDate() : undefined}
        is24Hour={currentRegion().uses24Hours}
        confirmTextIOS={t`Confirm`}
        cancelTextIOS={t`Cancel`}
        isDarkModeEnabled={look.mode === "dark"}
        themeVariant={look.mode}
        buttonTextColorIOS={look.accent}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onChange(isDate ? localDateAt(picked) : dayjs(picked).format("HH:mm"));
        }}
      />
    </Column>
  );
}

const useStyles = themedStyles((look) => ({
  field: {
    minHeight: TOUCH_SIZE + GAPS.tight,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: CORNERS.control,
    borderWidth: 1,
    borderColor: look.hairline,
    backgroundColor: look.well,
  },
}));
