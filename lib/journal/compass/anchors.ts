import { type Edit, refuse, withoutRecord } from "../edit";
import { hasText } from "../fields";
import type { Anchor } from "../schema";

export const ANCHOR_KINDS = ["people", "places", "activities"] as const;

export const addAnchor: Edit<Omit<Anchor, "id">> = ({ anchors }, { kind, text }, { newId }) =>
  hasText(text)
    ? { changes: { anchors: [...anchors, { id: newId(), kind, text: text.trim() }] } }
    : refuse("Write a few words first.");

export const deleteAnchor: Edit<string> = ({ anchors }, id) => ({
  changes: { anchors: withoutRecord(anchors, id) },
});
