import { t } from "@lingui/core/macro";

import { keyText } from "@/lib/journal/backups/recovery-key";

import { markup } from "./pdf/markup";
import type { PdfDocument } from "./pdf/page";

export function keyAdvice(): string {
  return t`Only this key opens your encrypted backups, and nobody can recover it for you. Keep it away from your phone, on paper or in a password manager.`;
}

export function keyDocument(key: string): PdfDocument {
  return {
    name: "wheel-life-recovery-key",
    body: markup`<h1>Wheel Life</h1>
<h2>${t`Your recovery key`}</h2>
<pre dir="ltr" style="margin: 16pt 0; font-size: 24pt">${keyText(key)}</pre>
<p>${keyAdvice()}</p>`,
  };
}
