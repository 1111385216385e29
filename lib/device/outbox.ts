import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const OUTBOX_FOLDER = "outbox";

/**
 * Has `fill` write or move a file into place, then opens the share sheet on it. Phones only.
 * A save and a cancel both resolve. The file stays until the next launch, since Android's receiver
 * may read it after the sheet has closed.
 */
export async function shareFromOutbox(
  name: string,
  mimeType: string,
  fill: (file: File) => void | Promise<void>,
): Promise<void> {
  const outbox = new Directory(Paths.cache, OUTBOX_FOLDER);
  outbox.create({ idempotent: true });
  const file = new File(outbox, name);
  if (file.exists) file.delete();
  await fill(file);
  await shareAsync(file.uri, { mimeType });
}
