import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { collectionsText } from "@/lib/language/collections";
import { GAPS } from "@/lib/look/scales";
import { useJournalStore } from "@/lib/state/journal-store";
import { ask, showMessage } from "@/lib/state/prompts";
import {
  acceptDamage,
  goOnWithoutUnreadable,
  mayWrite,
  retryUnreadable,
} from "@/lib/state/session";

/** Says what could not be read at launch. It sits below the screens, and covers nothing. */
export function StorageNotice({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const damaged = useJournalStore((state) => state.damaged);
  const unreadable = useJournalStore((state) => state.unreadable);
  const showing = damaged.length + unreadable.length > 0;
  return (
    <View style={styles.app}>
      <SafeAreaInsetsContext value={showing ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {showing && (
        <Column role="alert" style={[styles.notice, { paddingBottom: insets.bottom + GAPS.loose }]}>
          {unreadable.length > 0 ? (
            <Unreadable what={collectionsText(unreadable)} />
          ) : (
            <>
              <Words
                text={`Some of your ${collectionsText(damaged)} could not be read. The damaged text is set aside, and goes into your next backup.`}
              />
              <ActionButton label="OK" onPress={acceptDamage} />
            </>
          )}
        </Column>
      )}
    </View>
  );
}

function Unreadable({ what }: { what: string }): ReactElement {
  const goOn = async (): Promise<void> => {
    const sure = await ask({
      title: `Go on without your ${what}?`,
      message:
        "What you save from now on may replace what could not be read. Restarting this device first sometimes brings it back.",
      action: "Go on without",
      destructive: true,
    });
    if (sure) await goOnWithoutUnreadable();
  };
  const retry = async (): Promise<void> => {
    await retryUnreadable();
    if (!mayWrite()) showMessage("It still can't be read. Restarting this device may help.");
  };
  return (
    <>
      <Words
        text={`Your ${what} could not be read. Saving is paused, so that nothing is written over.`}
      />
      <Row wrap>
        <ActionButton label="Try again" fill onPress={retry} />
        <ActionButton label="Go on without" tone="outline" fill onPress={goOn} />
      </Row>
    </>
  );
}

/** At large text sizes the words scroll, so that the buttons and the app stay in reach. */
function Words({ text }: { text: string }): ReactElement {
  return (
    <ScrollView tabIndex={0}>
      <AppText ink="strong">{text}</AppText>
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
