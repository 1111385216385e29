import type { Value } from "@/lib/journal/schema";

export function valueWord({ word }: Pick<Value, "word">): string {
  return word;
}
