import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { copyToClipboard } from "@/lib/device/clipboard";
import { printOnPaper } from "@/lib/device/print";
import { keyAdvice, keyDocument } from "@/lib/documents/recovery-key-document";
import { keyText } from "@/lib/journal/backups/recovery-key";
import { showMessage } from "@/lib/state/prompts";

export function KeyDigits({ digits }: { digits: string }): ReactElement {
  const text = keyText(digits);
  // A screen reader would say "FADE" as a word, and "1200" as a number.
  const spelled = text
    .split(/\s/)
    .map((group) => [...group].join(" "))
    .join(", ");
  return (
    <Panel featured>
      <AppText
        kind="figureLarge"
        align="center"
        role="img"
        aria-label={spelled}
        style={styles.digits}
      >
        {text}
      </AppText>
    </Panel>
  );
}

/** The key, and the ways to take it off this device. */
export function KeyToKeep({ digits }: { digits: string }): ReactElement {
  const copy = async (): Promise<void> => {
    const isCopied = await copyToClipboard(keyText(digits).replace("\n", " "));
    showMessage(isCopied ? t`Copied.` : t`Couldn't copy. Try again.`);
  };
  const print = (): Promise<void> =>
    printOnPaper(keyDocument(digits)).catch(() => showMessage(t`Couldn't print. Try again.`));
  return (
    <>
      <KeyDigits digits={digits} />
      <AppText>{keyAdvice()}</AppText>
      <Row wrap>
        <ActionButton
          label={t({ message: "Copy", context: "verb" })}
          tone="tinted"
          fill
          onPress={copy}
        />
        <ActionButton
          label={t({ message: "Print", context: "verb" })}
          tone="tinted"
          fill
          onPress={print}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ digits: { writingDirection: "ltr" } });
