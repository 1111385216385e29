import { install, run } from "./run.mjs";

install();
// The Hermes compiler for Linux is built for x64 only.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";
for (const platform of ["ios", "android"]) {
  run(`expo export --platform ${platform} --output-dir .build/${platform} ${bytecode}`);
}
