import { PixelRatio, Platform } from "react-native";
import type Svg from "react-native-svg";

import { type Picture, PICTURE_WIDTH, PIXELS_PER_UNIT } from "@/lib/documents/picture/marks";

import { shareFromOutbox } from "./outbox";

/**
 * The points to each of a picture's units that its view must have, if it matters. iOS copies the
 * view at its own size, where Android draws it afresh at the size asked for.
 */
export function requiredScale(): number | undefined {
  return Platform.OS === "ios" ? PIXELS_PER_UNIT / PixelRatio.get() : undefined;
}

/** Makes a PNG of the view that shows the picture, and opens the share sheet on it. */
export async function handOverPicture({ name, height }: Picture, view: Svg): Promise<void> {
  const scale = requiredScale() ?? PIXELS_PER_UNIT;
  const size = { width: Math.floor(PICTURE_WIDTH * scale), height: Math.floor(height * scale) };
  const base64 = await new Promise<string | undefined>((made) => view.toDataURL(made, size));
  if (!base64) throw new Error("The picture was not drawn.");
  await shareFromOutbox(`${name}.png`, "image/png", (file) =>
    file.write(base64, { encoding: "base64" }),
  );
}
