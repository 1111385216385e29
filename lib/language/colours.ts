import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

import type { AreaColourName, ColourThemeId } from "@/lib/look/palettes";

const THEME_NAMES: Record<ColourThemeId, MessageDescriptor> = {
  dawn: msg({ message: "Dawn", context: "colour theme" }),
  heather: msg({ message: "Heather", context: "colour theme", comment: "The purple plant" }),
  tide: msg({ message: "Tide", context: "colour theme" }),
  meadow: msg({ message: "Meadow", context: "colour theme" }),
  honey: msg({ message: "Honey", context: "colour theme" }),
};

const COLOUR_NAMES: Record<AreaColourName, MessageDescriptor> = {
  green: msg({ message: "Green", context: "colour" }),
  blue: msg({ message: "Blue", context: "colour" }),
  gold: msg({ message: "Gold", context: "colour" }),
  rose: msg({ message: "Rose", context: "colour" }),
  orange: msg({ message: "Orange", context: "colour" }),
  olive: msg({ message: "Olive", context: "colour" }),
  magenta: msg({ message: "Magenta", context: "colour" }),
  teal: msg({ message: "Teal", context: "colour" }),
  purple: msg({ message: "Purple", context: "colour" }),
  indigo: msg({ message: "Indigo", context: "colour" }),
  clay: msg({ message: "Clay", context: "colour" }),
  slate: msg({ message: "Slate", context: "colour" }),
};

export function colourThemeName(id: ColourThemeId): string {
  return i18n._(THEME_NAMES[id]);
}

export function colourName(name: AreaColourName): string {
  return i18n._(COLOUR_NAMES[name]);
}
