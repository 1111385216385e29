import { type Edit, patchRecord, refuse, withoutRecord } from "../edits/edit";
import type { Anchor } from "../schema";
import { hasVisibleText } from "../text/matching";

export const ANCHOR_KINDS = ["people", "places", "activities"] as const;

export const addAnchor: Edit<Omit<Anchor, "id">> = ({ anchors }, { kind, text }, { newId }) =>
  hasVisibleText(text)
    ? { changes: { anchors: [...anchors, { id: newId(), kind, text: text.trim() }] } }
    : refuse("nothingWritten");

export const rewordAnchor: Edit<Pick<Anchor, "id" | "text">> = ({ anchors }, { id, text }) =>
  hasVisibleText(text)
    ? { changes: { anchors: patchRecord(anchors, id, { text: text.trim() }) } }
    : refuse("nothingWritten");

export const deleteAnchor: Edit<string> = ({ anchors }, id) => ({
  changes: { anchors: withoutRecord(anchors, id) },
});
