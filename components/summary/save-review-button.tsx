import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { TextSheet } from "@/components/kit/text-sheet";
import { saveReview } from "@/lib/journal/reviews/reviews";
import { apply, type Outcome } from "@/lib/state/apply";
import { showMessage } from "@/lib/state/prompts";

async function save(comment: string): Promise<Outcome> {
  const outcome = await apply(saveReview, comment);
  const onPress = (): void =>
    router.navigate(`/summary/review/${outcome.id}`, { withAnchor: true });
  if (outcome.saved) showMessage("Review saved.", { label: "Open", onPress });
  return outcome;
}

export function SaveReviewButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton label="Save review" onPress={() => setOpen(true)} />
      {open && (
        <TextSheet
          title="Today's review"
          label="Comment"
          draft="review"
          onSave={save}
          onClose={() => setOpen(false)}
        >
          <AppText kind="hint">
            Your latest wheel, active goals and values are kept as they are now. The comment is
            optional.
          </AppText>
        </TextSheet>
      )}
    </>
  );
}
