// The steps that the npm scripts share. Uses only Node, since it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { existsSync, statSync } from "node:fs";
import { delimiter, resolve } from "node:path";

process.env.PATH = `${resolve("node_modules/.bin")}${delimiter}${process.env.PATH}`;
// Expo needs neither its servers nor an account here, and is told nothing.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";

/**
 * Runs a command line and ends this process if it fails.
 * @param {string} command
 * @param {Record<string, string>} [env]
 */
export function run(command, env = {}) {
  console.log(`\n$ ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Installs the packages if they are missing, or older than the lock file. */
export function install() {
  const installed = statSync("node_modules/.package-lock.json", { throwIfNoEntry: false });
  const locked = existsSync("package-lock.json");
  if (installed && (!locked || installed.mtimeMs >= statSync("package-lock.json").mtimeMs)) return;
  run(`npm ${locked ? "ci" : "install"} --include=dev --no-audit --no-fund`);
}

/** What followed `--` on the npm command line. */
export const extraArguments = process.argv
  .slice(2)
  .map((word) => JSON.stringify(word))
  .join(" ");
