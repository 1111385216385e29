import { posix } from "node:path";

import { keptOnDevice } from "../device";
import type { StandIn } from "../stand-in";
import { librariesCache, permitted } from "./file-system";

/** What Android's picker hands over when it makes no copy. Deleting it deletes the user's file. */
export const USERS_OWN_FILE = "content://documents/picked";

/** `rendersNothing` is the one failure on iOS that resolves, with an error in place of the file. */
export const printerOf = keptOnDevice(() => ({ rendersNothing: false, isCancelled: false }));

/** The share sheet, the file picker and the printer. */
export const fileTransfers: StandIn = ({ device }) => {
  const { files, os } = device;
  return {
    expo: {
      ExpoSharing: {
        async shareAsync(address: string, { mimeType }: { mimeType?: string }) {
          const uri = permitted(address);
          files.shared.push({ uri, name: posix.basename(uri), mimeType, bytes: files.read(uri) });
        },
      },
      ExpoDocumentPicker: {
        async getDocumentAsync({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
          if (!files.nextPick) return { canceled: true, assets: null };
          const uncopied = os === "ios" ? "file:///tmp/picked" : USERS_OWN_FILE;
          const copy = `${librariesCache(device)}/DocumentPicker/picked`;
          const uri = copyToCacheDirectory ? copy : uncopied;
          files.put(uri, files.nextPick);
          return { canceled: false, assets: [{ uri, name: "picked" }] };
        },
      },
      ExpoPrint: {
        // The "PDF" holds the options that it was rendered with, so a test can read what was shared.
        async printToFileAsync(options: { base64?: boolean }) {
          if (printerOf(device).rendersNothing) return { code: "ERR_PDF_NOT_RENDERED" };
          const uri = `${librariesCache(device)}/Print/rendered.pdf`;
          files.put(uri, JSON.stringify(options));
          const base64 = options.base64 ? files.read(uri).toString("base64") : undefined;
          return { uri, base64, numberOfPages: 1 };
        },
        async print() {
          if (os === "android" || !printerOf(device).isCancelled) return;
          throw Object.assign(new Error("Printing did not complete"), {
            code: "ERR_PRINT_INCOMPLETE",
          });
        },
        Orientation: { portrait: "portrait", landscape: "landscape" },
      },
    },
  };
};
