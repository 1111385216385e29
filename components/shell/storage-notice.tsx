import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { InLanguage } from "@/components/kit/in-language";
import { themedStyles } from "@/components/kit/look";
import { COLLECTION_NAMES } from "@/lib/journal/schema";
import { collectionsText } from "@/lib/language/collections";
import { GAPS } from "@/lib/look/scales";
import { useJournalStore } from "@/lib/state/journal-store";
import { retryUnreadable } from "@/lib/state/launch";
import { acceptLosses, goOnWithoutUnreadable } from "@/lib/state/launch-losses";
import { ask, showMessage } from "@/lib/state/prompts";
import { mayWrite } from "@/lib/state/session";
import { affectedBy, type Losses } from "@/lib/storage/read-journal";

/** Says what could not be read at launch. It sits below the screens, and covers nothing. */
export function StorageNotice({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const losses = useJournalStore((state) => state.losses);
  const isOpen = useJournalStore(({ phase }) => phase === "open");
  const showing = isOpen && affectedBy(losses).length > 0;
  return (
    <View style={styles.app}>
      <SafeAreaInsetsContext value={showing ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {showing && (
        <Column role="alert" style={[styles.notice, { paddingBottom: insets.bottom + GAPS.loose }]}>
          <InLanguage>
            {losses.unreadable.length > 0 ? (
              <Unreadable losses={losses} />
            ) : (
              <Lost losses={losses} />
            )}
          </InLanguage>
        </Column>
      )}
    </View>
  );
}

function Unreadable({ losses }: { losses: Losses }): ReactElement {
  const parts = collectionsText(losses.unreadable);
  const goOn = async (): Promise<void> => {
    const sure = await ask({
      title: t`Go on without what could not be read?`,
      message: t`What you save from now on may replace it. Restarting this device first sometimes brings it back.`,
      action: t`Go on without`,
      destructive: true,
    });
    if (sure) await goOnWithoutUnreadable();
  };
  const retry = async (): Promise<void> => {
    await retryUnreadable();
    const text = t`It still can't be read. Restarting this device may help.`;
    showMessage(text, undefined, () => !mayWrite());
  };
  return (
    <>
      <Words
        lines={[
          losses.unreadable.length === COLLECTION_NAMES.length
            ? t`Your journal could not be read.`
            : t`Part of your journal could not be read: ${parts}.`,
          t`Saving is paused, so that nothing is written over.`,
        ]}
      />
      <Row wrap>
        <ActionButton label={t`Try again`} fill onPress={retry} />
        <ActionButton label={t`Go on without`} tone="outline" fill onPress={goOn} />
      </Row>
    </>
  );
}

function Lost({ losses: { damaged, missing, recovered } }: { losses: Losses }): ReactElement {
  const damagedParts = collectionsText(damaged);
  const missingParts = collectionsText(missing.filter((name) => !recovered.includes(name)));
  const recoveredParts = collectionsText(recovered);
  const discard = async (): Promise<void> => {
    const sure = await ask({
      title: t`Discard what was recovered?`,
      message: t`Everything here will be deleted: ${recoveredParts}. This can't be undone.`,
      action: t`Discard`,
      destructive: true,
    });
    if (sure) await acceptLosses(recovered);
  };
  return (
    <>
      <Words
        lines={[
          missingParts && t`This device's storage has lost part of your journal: ${missingParts}.`,
          recoveredParts &&
            t`Storage lost track of some entries, and Wheel Life has recovered what it found: ${recoveredParts}. OK keeps them.`,
          damagedParts &&
            t`Some entries could not be read: ${damagedParts}. The damaged text is set aside, and you can export or discard it under More.`,
        ]}
      />
      <Row wrap>
        <ActionButton label={t`OK`} fill onPress={() => acceptLosses()} />
        {recovered.length > 0 && (
          <ActionButton label={t`Discard them`} tone="outline" fill onPress={discard} />
        )}
      </Row>
    </>
  );
}

/** At large text sizes the words scroll, so that the buttons and the app stay in reach. */
function Words({ lines }: { lines: string[] }): ReactElement {
  return (
    <ScrollView tabIndex={0}>
      <AppText ink="strong">{lines.filter(Boolean).join(" ")}</AppText>
    </ScrollView>
  );
}

const useStyles = themedStyles((look) => ({
  app: { flex: 1, backgroundColor: look.ground },
  notice: {
    maxHeight: "50%",
    padding: GAPS.inset,
    borderTopWidth: 1,
    borderColor: look.tintLine,
    backgroundColor: look.tint,
  },
}));
