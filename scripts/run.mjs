// The steps that the npm scripts share. Uses only Node, since it runs before anything is installed.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync, statSync, utimesSync } from "node:fs";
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

/**
 * Runs command lines side by side, prints each one's output whole, and ends this process if any failed.
 * @param {string[]} commands
 */
export async function runTogether(...commands) {
  console.log(`\nSide by side:\n${commands.map((command) => `$ ${command}`).join("\n")}`);
  const runs = commands.map(async (command) => {
    const child = spawn(command, { shell: true, stdio: ["ignore", "pipe", "pipe"] });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => (output += text));
    }
    const [status] = await once(child, "close");
    console.log(`\n${status === 0 ? "Passed" : "FAILED"}: ${command}\n${output}`.trimEnd());
    return status === 0 ? [] : [command];
  });
  const failed = (await Promise.all(runs)).flat();
  if (failed.length === 0) return;
  // A pipe may still be taking the output above, and exiting would cut it short.
  await new Promise((done) => process.stdout.write(`\nFailed: ${failed.join("; ")}\n`, done));
  process.exit(1);
}

/**
 * npm dates every file in an archive 1985, and Metro's cache goes by path and date. Left so, a newer
 * archive unpacked where an older one was would be built from the older one's code.
 */
function redateArchive() {
  if (statSync("package.json").mtime.getUTCFullYear() !== 1985) return;
  const now = new Date();
  for (const path of readdirSync(".", { recursive: true, encoding: "utf8" })) {
    if (!path.startsWith("node_modules")) utimesSync(path, now, now);
  }
}

/** Installs the packages if they are missing, or older than the lock file. */
export function install() {
  redateArchive();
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
