import { t } from "@lingui/core/macro";
import { type ReactElement, useRef } from "react";
import { TextInput, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Icon } from "@/components/kit/icon";
import { themedStyles, useLook } from "@/components/kit/look";
import { useFieldFocus } from "@/components/kit/use-field-focus";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";

interface SearchFieldProps {
  value: string;
  onChange: (typed: string) => void;
  /** Such as "9 found". */
  outcome?: string;
}

export function SearchField({ value, onChange, outcome }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const input = useRef<TextInput>(null);
  const [focused, focusProps] = useFieldFocus(input, { value });
  useSpokenChanges(outcome);
  const label = t({ message: "Search", comment: "Names the journal's search field" });
  const clear = (): void => {
    onChange("");
    input.current?.focus();
  };
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" size={18} />
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={look.quiet}
        cursorColor={look.accent}
        keyboardAppearance={look.mode}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        {...focusProps}
        style={styles.input}
      />
      <AppText
        kind="hint"
        align="right"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={[styles.outcome, value === "" && styles.last]}
      >
        {outcome}
      </AppText>
      {value !== "" && <IconAction label={t`Clear search`} icon="close" onPress={clear} />}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: GAPS.row,
    paddingLeft: 14,
    borderRadius: CORNERS.control,
    borderWidth: 1,
    borderColor: look.hairline,
    backgroundColor: look.well,
  },
  focused: { borderColor: look.soft, backgroundColor: look.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE + 2,
    paddingHorizontal: GAPS.row,
    fontFamily: TYPE.words.fontFamily,
    fontSize: TYPE.words.fontSize,
    color: look.strong,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  outcome: { maxWidth: "40%" },
  last: { marginRight: 14 },
}));
