import { install, run } from "./run.mjs";

install();
// The Hermes compiler for Linux is built for x64 only.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";
// With source maps, as both release builds have, the bytecode is the size that ships.
for (const platform of ["ios", "android"]) {
  run(
    `expo export --platform ${platform} --output-dir .build/${platform} --source-maps ${bytecode}`,
  );
}
