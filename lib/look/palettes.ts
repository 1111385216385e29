/** Ink and accent keep 4.5:1 on every surface. `partner` is for gradients, never for text. */
export const COLOUR_THEMES = {
  dawn: {
    dark: {
      accent: "#FF7E9D",
      partner: "#FFB38A",
      ground: "#0F0A0E",
      raised: "#181016",
      card: "#1D141B",
      well: "#291C26",
    },
    light: {
      accent: "#B42350",
      partner: "#B8500F",
      ground: "#FCF7F6",
      raised: "#FFFCFB",
      card: "#FFFFFF",
      well: "#F5EAEA",
    },
  },
  heather: {
    dark: {
      accent: "#BD9BFF",
      partner: "#8FA8FF",
      ground: "#0C0A13",
      raised: "#14111F",
      card: "#191527",
      well: "#241E36",
    },
    light: {
      accent: "#6636C2",
      partner: "#3450C4",
      ground: "#F9F7FD",
      raised: "#FDFCFF",
      card: "#FFFFFF",
      well: "#EEEAF7",
    },
  },
  tide: {
    dark: {
      accent: "#55C8E8",
      partner: "#62E0C4",
      ground: "#070E12",
      raised: "#0C171D",
      card: "#101D24",
      well: "#182932",
    },
    light: {
      accent: "#056180",
      partner: "#08705C",
      ground: "#F4F9FB",
      raised: "#FBFEFF",
      card: "#FFFFFF",
      well: "#E5F0F4",
    },
  },
  meadow: {
    dark: {
      accent: "#86D67A",
      partner: "#D2E06A",
      ground: "#090E09",
      raised: "#0F170F",
      card: "#141D14",
      well: "#1D291C",
    },
    light: {
      accent: "#256624",
      partner: "#5C6A05",
      ground: "#F6F9F3",
      raised: "#FCFEFA",
      card: "#FFFFFF",
      well: "#E9F0E4",
    },
  },
  honey: {
    dark: {
      accent: "#F5B950",
      partner: "#F7905E",
      ground: "#0F0C08",
      raised: "#18130C",
      card: "#1D1810",
      well: "#292217",
    },
    light: {
      accent: "#835000",
      partner: "#A8440F",
      ground: "#FCF9F2",
      raised: "#FFFDF8",
      card: "#FFFFFF",
      well: "#F4EDDD",
    },
  },
} as const;

export const INKS = {
  dark: {
    strong: "#F7F3F5",
    soft: "#BDB5BE",
    quiet: "#9C94A0",
    gain: "#4ADBA4",
    dip: "#A3B1C6",
    destructive: "#FF8F87",
  },
  light: {
    strong: "#1E171C",
    soft: "#4C434C",
    quiet: "#665D68",
    gain: "#066647",
    dip: "#4A586E",
    destructive: "#B3261E",
  },
} as const;

/** The colours offered for an area. */
export const AREA_COLOURS = [
  { name: "green", color: "#1FA172" },
  { name: "blue", color: "#4A8BEB" },
  { name: "gold", color: "#B8860B" },
  { name: "rose", color: "#EB5585" },
  { name: "orange", color: "#E06C2B" },
  { name: "olive", color: "#689818" },
  { name: "magenta", color: "#D15BC8" },
  { name: "teal", color: "#1A9BB0" },
  { name: "purple", color: "#9A6BF0" },
  { name: "indigo", color: "#7580E8" },
  { name: "clay", color: "#B57A62" },
  { name: "slate", color: "#7D8DA3" },
] as const;

export type ColourThemeId = keyof typeof COLOUR_THEMES;
export type AreaColourName = (typeof AREA_COLOURS)[number]["name"];
