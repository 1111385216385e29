import { getDocumentAsync } from "expo-document-picker";

import type { ChosenFile } from "@/lib/documents/backup-reader";

/** The last download. Safari reads it only once the user has agreed, so it lives until the next. */
let downloadUrl = "";

export async function handOverFile(name: string, type: string, text: string): Promise<void> {
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
}

export async function withChosenFile<Result>(
  read: (file: ChosenFile) => Promise<Result>,
): Promise<Result | undefined> {
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  const { file, uri } = assets?.[0] ?? {};
  if (!file || !uri) return undefined;
  URL.revokeObjectURL(uri);
  const start = async (count: number): Promise<Uint8Array> =>
    new Uint8Array(await file.slice(0, count).arrayBuffer());
  return read({ size: file.size, bytes: () => start(file.size), start });
}

/** A browser keeps no copies of what it downloads or opens. */
export function sweepCache(): void {}
