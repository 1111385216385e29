import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { CACHE_FOLDERS, emptiedCacheFolder } from "./cache";
import { withSystemScreen } from "./system-screen";

/**
 * Android's receiver may read a file after the sheet has closed. So exports take turns in this many
 * folders, and one stays as it is until its turn comes round again or the next launch.
 */
const TRAYS = 3;
let shares = 0;

/**
 * Has `fill` write a file, then opens the share sheet on it. Phones only.
 * A save and a cancel both resolve.
 */
export async function shareFromOutbox(
  name: string,
  mimeType: string,
  fill: (file: File) => void,
): Promise<void> {
  const file = new File(emptiedCacheFolder(CACHE_FOLDERS.outbox, String(shares % TRAYS)), name);
  fill(file);
  shares++;
  await withSystemScreen(() => shareAsync(file.uri, { mimeType }));
}
