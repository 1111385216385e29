import { create } from "zustand";

import type { SideValues } from "@/lib/storage/side-records";

/** Drafts and device records, by key. Use them through `drafts.ts`. */
export const useSideStore = create<SideValues>(() => ({}));
