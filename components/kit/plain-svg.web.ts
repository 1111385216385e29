// A browser's own elements cost a fraction of react-native-svg's wrappers.
export const Svg = "svg";
export const Path = "path";
