import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Sheet } from "@/components/kit/sheet";
import { usePress } from "@/components/kit/tap";
import { newKey } from "@/lib/device/cipher";
import { endsKey, keyIn } from "@/lib/journal/backups/recovery-key";
import { KEY_PROMPT, type KeyRequest, showKeyFailure } from "@/lib/state/backups/recovery-key";
import { ask } from "@/lib/state/prompts";

import { KeyField } from "./key-field";
import { KeyDigits, KeyToKeep } from "./key-to-keep";

/**
 * Shows a key, checks a new one or takes a typed one, and keeps no draft of any. It is one sheet
 * throughout, because iOS may not present a modal while another is closing.
 */
export function KeySheet({ request }: { request: KeyRequest }): ReactElement {
  const { purpose } = request;
  const [shown, setShown] = useState("shown" in request ? request.shown : undefined);
  const [isChecking, setChecking] = useState(false);
  const [{ typed, error }, setEntry] = useState<{ typed: string; error?: string }>({ typed: "" });
  const isNew = shown !== undefined && purpose !== "see";
  const wholeKey = keyIn(typed);

  const check = (checking: boolean): void => {
    setEntry({ typed: "" });
    setChecking(checking);
  };
  const goOn = async (): Promise<void> => {
    if (purpose === "see") return KEY_PROMPT.answer(false);
    if (shown && !isChecking) return check(true);
    const fault = await faultIn(typed, request, shown);
    const key = shown ?? wholeKey;
    if (key && !fault) await request.take(key);
    else setEntry((entry) => ({ ...entry, error: fault }));
  };
  const submit = usePress(() => goOn().catch(showKeyFailure), "once");
  const close = async (): Promise<void> => {
    if (!isNew || (await askToDiscardKey())) KEY_PROMPT.answer(false);
  };
  const field = {
    value: typed,
    error,
    onSubmit: submit,
    onChange: (text: string) => setEntry({ typed: text }),
  };
  const label = isNew && !isChecking ? t`Next` : purpose === "open" ? t`Open backup` : t`Done`;

  return (
    <Sheet
      title={t`Your recovery key`}
      onClose={() => void close()}
      action={<ActionButton label={label} onPress={submit} />}
    >
      {shown === undefined ? (
        <>
          <AppText>{reasonToType(purpose)}</AppText>
          <KeyField label={t`Recovery key`} {...field} />
          {purpose === "export" && wholeKey !== undefined && (
            <>
              <KeyDigits digits={wholeKey} />
              <AppText>{t`Check every digit. Only this key will open the file.`}</AppText>
            </>
          )}
          {purpose !== "open" && (
            <ActionButton
              label={t`Make a new key`}
              tone="outline"
              doubleTap="once"
              onPress={() => newKey().then(setShown, showKeyFailure)}
            />
          )}
        </>
      ) : isChecking ? (
        <>
          <AppText>{t`To check your copy, type its last two groups.`}</AppText>
          <KeyField label={t`Last two groups`} {...field} />
          <ActionButton
            label={t`Show the key again`}
            tone="outline"
            doubleTap="once"
            onPress={() => check(false)}
          />
        </>
      ) : (
        <KeyToKeep digits={shown} />
      )}
    </Sheet>
  );
}

function reasonToType(purpose: KeyRequest["purpose"]): string {
  if (purpose === "open") return t`This backup is encrypted. Enter the key that it was made with.`;
  if (purpose === "export") return t`A browser keeps no key. Enter yours, or make a new one.`;
  return t`Enter your key, or make a new one. A new key won't open your earlier backups.`;
}

async function faultIn(
  typed: string,
  request: KeyRequest,
  shown?: string,
): Promise<string | undefined> {
  if (shown) return endsKey(shown, typed) ? undefined : t`That doesn't match your key.`;
  const key = keyIn(typed);
  if (!key) return t`A key has eight groups of four, made of 0–9 and A–F.`;
  if (!("fits" in request) || (await request.fits(key))) return undefined;
  return request.purpose === "open"
    ? t`That key doesn't open this backup`
    : t`That doesn't match your key.`;
}

/** Someone who has written a key down would otherwise take it for the one in use. */
function askToDiscardKey(): Promise<boolean> {
  return ask({
    title: t`Discard this key?`,
    message: t`It is not in use until you have checked your copy.`,
    action: t`Discard`,
    destructive: true,
  });
}
