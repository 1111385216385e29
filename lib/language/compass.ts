import { t } from "@lingui/core/macro";

import type { Anchor } from "@/lib/journal/schema";

export function anchorWords(kind: Anchor["kind"]): Record<"title" | "add" | "question", string> {
  switch (kind) {
    case "people":
      return { title: t`People`, add: t`Add a person`, question: t`With whom do you feel well?` };
    case "places":
      return { title: t`Places`, add: t`Add a place`, question: t`Where do you feel well?` };
    case "activities":
      return {
        title: t`Activities`,
        add: t`Add an activity`,
        question: t`What are you doing when you feel well?`,
      };
  }
}
