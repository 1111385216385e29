// Serves the web export with the sample journal until it is stopped.
import { exec } from "node:child_process";

import { localDateAt } from "@/lib/journal/dates";
import { serveSample } from "@/testing/sample";

const OPENERS: Partial<Record<NodeJS.Platform, string>> = { darwin: "open", win32: "start" };

async function main(): Promise<void> {
  const { origin } = await serveSample(localDateAt(new Date()));
  console.log(`
Wheel Life with three invented years and Pro: ${origin}

  Compare         ${origin}/wheel/compare
  Year in review  ${origin}/summary/year

Your own journal is not touched. What you write here is left behind when you stop, with Ctrl+C.`);
  // With no browser to open, the address above still stands.
  if (process.stdout.isTTY) exec(`${OPENERS[process.platform] ?? "xdg-open"} ${origin}`);
}

void main();
