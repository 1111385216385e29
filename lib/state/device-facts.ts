import * as v from "valibot";

import type { SideKey } from "@/lib/storage/side-records";

import { putSideRecord, storeSideRecords } from "./drafts/saving";
import { useSideStore } from "./drafts/side-store";

interface DeviceFact<Value> {
  key: SideKey;
  schema: v.GenericSchema<Value>;
}

/** Something about this install, such as a purchase begun here. No backup holds it. */
export function deviceFact<Value>(name: string, schema: v.GenericSchema<Value>): DeviceFact<Value> {
  return { key: `device:${name}`, schema };
}

/** A stored value that fails its schema reads as missing. */
export function readFact<Value>({ key, schema }: DeviceFact<Value>): Value | undefined {
  const value = useSideStore.getState()[key];
  return v.is(schema, value) ? value : undefined;
}

export function useFact<Value>(fact: DeviceFact<Value>): Value | undefined {
  return useSideStore(() => readFact(fact));
}

/** `undefined` forgets it. A write that fails is tried again along with the next draft or fact. */
export function storeFact<Value>(fact: DeviceFact<Value>, value: Value | undefined): Promise<void> {
  putSideRecord(fact.key, value);
  return storeSideRecords();
}
