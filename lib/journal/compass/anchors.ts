import { type Edit, refuse, withoutRecord } from "../edits/edit";
import type { Anchor } from "../schema";
import { hasText } from "../schema/fields";

export const ANCHOR_KINDS = ["people", "places", "activities"] as const;

export const addAnchor: Edit<Omit<Anchor, "id">> = ({ anchors }, { kind, text }, { newId }) =>
  hasText(text)
    ? { changes: { anchors: [...anchors, { id: newId(), kind, text: text.trim() }] } }
    : refuse("nothingWritten");

export const deleteAnchor: Edit<string> = ({ anchors }, id) => ({
  changes: { anchors: withoutRecord(anchors, id) },
});
