import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { RIGHT_TO_LEFT } from "@/lib/language/names";

import { AppText, type AppTextProps } from "./app-text";

interface Passage {
  text: string;
  direction: "ltr" | "rtl";
}

/** A paragraph goes the way of its first letter. Neighbours that agree are kept together. */
function passagesOf(text: string): Passage[] {
  const passages: Passage[] = [];
  for (const paragraph of text.split("\n")) {
    const last = passages.at(-1);
    const letter = /\p{L}/u.exec(paragraph)?.[0];
    const direction = letter && RIGHT_TO_LEFT.test(letter) ? "rtl" : "ltr";
    if (last && (!paragraph.trim() || last.direction === direction)) last.text += `\n${paragraph}`;
    else passages.push({ text: paragraph, direction });
  }
  return passages;
}

export interface UserTextProps extends Omit<AppTextProps, "children"> {
  children: string;
  /** Styles parts of the text, as a search marks its matches. */
  draw?: (text: string) => ReactNode;
}

/** Something that the user wrote, standing alone. Each paragraph takes its own direction. */
export function UserText({
  children: text,
  kind = "words",
  draw,
  ...props
}: UserTextProps): ReactElement {
  if (!RIGHT_TO_LEFT.test(text))
    return (
      <AppText kind={kind} {...props}>
        {draw?.(text) ?? text}
      </AppText>
    );
  const { fill, style, ...rest } = props;
  const passages = passagesOf(text);
  // Lines can be counted only within one text, which then leans the way of its first paragraph.
  const shown = rest.numberOfLines ? passages.slice(0, 1).map((p) => ({ ...p, text })) : passages;
  return (
    <View style={fill ? styles.fill : styles.shrink}>
      {shown.map((passage, index) => (
        <AppText
          key={index}
          kind={kind}
          style={[!rest.align && styles[passage.direction], BY_PARAGRAPH, style]}
          {...rest}
        >
          {draw?.(passage.text) ?? passage.text}
        </AppText>
      ))}
    </View>
  );
}

/** Phones order each paragraph by itself. A browser goes by the first unless it is told. */
const BY_PARAGRAPH: object = Platform.OS === "web" ? { unicodeBidi: "plaintext" } : {};

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  ltr: { textAlign: "left" },
  rtl: { textAlign: "right" },
});
