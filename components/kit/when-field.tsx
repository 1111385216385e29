import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { localDateAt } from "@/lib/journal/dates";
import { dateText } from "@/lib/language/dates";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

import { AppText } from "./app-text";
import { Column } from "./flow";
import { themedStyles, useLook } from "./look";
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
}

/** A date or a time, chosen with the platform's own picker. */
export function WhenField({ label, mode, value, onChange }: WhenFieldProps): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const today = useToday();
  const [open, setOpen] = useState(false);
  useDismissal(() => setOpen(false));
  const isDate = mode === "date";
  const shown = value === undefined ? `Choose a ${mode}` : isDate ? dateText(value) : value;
  // Noon, because a clock change can skip midnight.
  const start = isDate ? `${value ?? today}T12:00` : `${today}T${value ?? "12:00"}`;

  return (
    <Column>
      <AppText kind="caps" aria-hidden>
        {label}
      </AppText>
      <Tap
        aria-label={`${label}: ${shown}`}
        style={styles.field}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <AppText kind="words" ink={value === undefined ? "quiet" : "strong"}>
          {shown}
        </AppText>
      </Tap>
      <DateTimePickerModal
        isVisible={open}
        mode={mode}
        date={dayjs(start).toDate()}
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
