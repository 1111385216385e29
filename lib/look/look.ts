import { tinted } from "./colour";
import { COLOUR_THEMES, type ColourThemeId, INKS } from "./palettes";

export type Mode = "light" | "dark";

/** The colours that text may take. */
export type Ink = keyof (typeof INKS)[Mode] | "accent" | "onAccent";

export interface Look extends Record<Ink, string> {
  mode: Mode;
  partner: string;
  /** Surfaces: the page, bars and sheets, cards, and the hollow of a field or track. */
  ground: string;
  raised: string;
  card: string;
  well: string;
  /** A chosen or featured surface. */
  tint: string;
  hairline: string;
  tintLine: string;
}

const looks = new Map<string, Look>();

/** A palette that this release does not know falls back to Dawn. */
export function lookFor(palette: string, mode: Mode): Look {
  const id = Object.hasOwn(COLOUR_THEMES, palette) ? (palette as ColourThemeId) : "dawn";
  const known = looks.get(id + mode);
  if (known) return known;
  const surfaces = COLOUR_THEMES[id][mode];
  const look: Look = {
    mode,
    ...surfaces,
    ...INKS[mode],
    onAccent: mode === "dark" ? surfaces.ground : "#FFFFFF",
    tint: tinted(surfaces.ground, surfaces.accent, mode === "dark" ? 0.14 : 0.11),
    hairline: tinted(surfaces.card, INKS[mode].strong, mode === "dark" ? 0.08 : 0.12),
    tintLine: tinted(surfaces.card, surfaces.accent, 0.26),
  };
  looks.set(id + mode, look);
  return look;
}
