import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const OUTBOX_FOLDER = "outbox";

/**
 * Android's receiver may read a file after the sheet has closed. So exports take turns in this many
 * folders, and one stays as it is until its turn comes round again or the next launch.
 */
const TRAYS = 3;
let shares = 0;

/**
 * Has `fill` write or move a file into place, then opens the share sheet on it. Phones only.
 * A save and a cancel both resolve.
 */
export async function shareFromOutbox(
  name: string,
  mimeType: string,
  fill: (file: File) => void | Promise<void>,
): Promise<void> {
  const tray = new Directory(Paths.cache, OUTBOX_FOLDER, String(shares % TRAYS));
  if (tray.exists) tray.delete();
  tray.create({ intermediates: true });
  const file = new File(tray, name);
  await fill(file);
  shares++;
  await shareAsync(file.uri, { mimeType });
}
