import { t } from "@lingui/core/macro";

import { nameProblem } from "@/lib/journal/areas/rules";
import type { LifeArea } from "@/lib/journal/schema";

import { areaName, isolated } from "./names";

/** Why a name cannot be used. It must differ from the others both as they show and as stored. */
export function nameProblemText(
  areas: readonly LifeArea[],
  typed: string,
  ownId?: string,
): string | undefined {
  const shown = areas.map((area) => ({ ...area, name: areaName(area) }));
  const problem = nameProblem([...shown, ...areas], typed, ownId);
  if (problem?.kind !== "taken") return problem && t`Give the area a name.`;
  const name = isolated(areaName(problem.by));
  return problem.by.active
    ? t`You already have an area called ${name}.`
    : t`You already have an inactive area called ${name}.`;
}
