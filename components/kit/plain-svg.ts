// For drawings that use only what SVG itself has: no touches, and no React Native styles.
export { Path, Svg } from "react-native-svg";
