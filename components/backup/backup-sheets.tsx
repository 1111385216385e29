import type { ReactElement } from "react";

import { KeySheet } from "@/components/recovery-key/key-sheet";
import { REPLACE_PROMPT } from "@/lib/state/backups/import";
import { KEY_PROMPT } from "@/lib/state/backups/recovery-key";
import { usePrompts } from "@/lib/state/prompts";

import { ReplaceSheet } from "./replace-sheet";

/** These stand outside the screens, because an import from onboarding outlives them. */
export function BackupSheets(): ReactElement | undefined {
  const replacement = usePrompts(REPLACE_PROMPT.current);
  const request = usePrompts(KEY_PROMPT.current);
  if (request) return <KeySheet request={request} />;
  return replacement && <ReplaceSheet {...replacement} />;
}
