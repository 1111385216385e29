import { install, run } from "./run.mjs";

install();
// Writes the types of the routes, so that a wrong link fails the type check.
run("expo customize tsconfig.json");
run("tsc --noEmit --incremental --tsBuildInfoFile .build/types.json");
