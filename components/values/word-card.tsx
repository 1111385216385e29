import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { themedStyles } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import type { Value } from "@/lib/journal/schema";
import { shortlistWord } from "@/lib/journal/values/choosing";
import { builtInWord, rankOf, valueFor } from "@/lib/journal/values/words";
import { glossText } from "@/lib/language/value-glosses";
import { wordText } from "@/lib/language/value-words";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

import { chooseWord, letValueGo } from "./choice-actions";
import { RankBadge } from "./rank-badge";

interface WordCardProps {
  /** As it is stored. */
  word: string;
  width: number;
  onEdit: (value: Value) => void;
}

/** The corner buttons lie over the checkbox, not inside it, so a screen reader reaches each. */
export function WordCard({ word, width, onEdit }: WordCardProps): ReactElement {
  const styles = useStyles();
  const value = useJournal((journal) => valueFor(journal, word));
  const rank = useJournal((journal) => rankOf(journal, word));
  const chosen = rank > 0;
  const own = builtInWord(word) ? undefined : value;
  const shortlisted = Boolean(value?.shortlisted);
  const name = wordText(word);
  const gloss = glossText(word);

  return (
    <View style={{ width }}>
      <Tap
        role="checkbox"
        doubleTap="once"
        aria-checked={chosen}
        aria-label={chosen ? t`${name}, number ${rank}. ${gloss}` : `${name}. ${gloss}`}
        onPress={() => (value && chosen ? letValueGo(value) : chooseWord(word))}
        style={[styles.card, own && styles.own, chosen && styles.chosen]}
      >
        {chosen ? (
          <View style={styles.ranked}>
            <AppText kind="strong" ink="accent" fill>
              {name}
            </AppText>
            <RankBadge rank={rank} />
          </View>
        ) : (
          <AppText kind="strong" style={[styles.title, styles.clear]}>
            {name}
          </AppText>
        )}
        <AppText kind="hint" ink={chosen ? "soft" : "quiet"} style={own && styles.clear}>
          {gloss}
        </AppText>
      </Tap>
      {!chosen && (
        <IconAction
          label={
            shortlisted
              ? t`Take ${name} off the shortlist`
              : t({
                  message: `Shortlist ${name}`,
                  comment: "A verb: put this word on the shortlist",
                })
          }
          icon="bookmark"
          ink={shortlisted ? "accent" : "quiet"}
          filled={shortlisted}
          onPress={() => apply(shortlistWord, { word, shortlisted: !shortlisted })}
          style={styles.bookmark}
        />
      )}
      {own && (
        <IconAction
          label={t`Edit ${name}`}
          icon="pencil"
          ink="quiet"
          onPress={() => onEdit(own)}
          style={styles.edit}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  card: {
    flexGrow: 1,
    gap: 2,
    padding: GAPS.loose,
    borderRadius: CORNERS.control,
    borderWidth: 1,
    borderColor: look.hairline,
    backgroundColor: look.card,
  },
  own: { minHeight: 2 * TOUCH_SIZE + 2 },
  chosen: { borderColor: look.accent, backgroundColor: look.tint },
  // As tall as a badge, so that choosing a word moves nothing.
  title: { minHeight: 25 },
  ranked: { flexDirection: "row", alignItems: "flex-start", gap: GAPS.tight },
  clear: { paddingRight: 24 },
  bookmark: { position: "absolute", top: 2, right: 0 },
  edit: { position: "absolute", bottom: 0, right: 0 },
}));
