import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useRef } from "react";
import type Svg from "react-native-svg";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Sheet } from "@/components/kit/sheet";
import { useWindowShape } from "@/components/kit/window-shape";
import { type Picture, PICTURE_WIDTH } from "@/lib/documents/picture/marks";
import { sharePicture } from "@/lib/state/picture";

import { PictureView } from "./picture-view";

/** About what the sheet takes round the picture, and the widths between which it reads well. */
const AROUND = { width: 50, height: 260 };
const WIDTH = { least: 200, most: 440 };

interface PictureSheetProps {
  picture: Picture;
  onClose: () => void;
  /** Choices about what the picture shows. */
  children?: ReactNode;
}

/** Shows a picture just as it will go. */
export function PictureSheet({ picture, onClose, children }: PictureSheetProps): ReactElement {
  const view = useRef<Svg>(null);
  const { width, height, largeText } = useWindowShape();
  const Action = largeText ? IconAction : ActionButton;
  const wholeInView = ((height - AROUND.height) * PICTURE_WIDTH) / picture.height;
  return (
    <Sheet
      title={t({ message: "Preview", context: "noun: a picture before it is shared" })}
      onClose={onClose}
      action={
        <Action
          icon="share"
          label={t`Share`}
          doubleTap="once"
          onPress={() => view.current && sharePicture(picture, view.current)}
        />
      }
    >
      <PictureView
        ref={view}
        picture={picture}
        width={Math.min(width - AROUND.width, WIDTH.most, Math.max(WIDTH.least, wholeInView))}
      />
      {children}
    </Sheet>
  );
}
