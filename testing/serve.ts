import { readdirSync, readFileSync, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { extname, join, sep } from "node:path";

const TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".ttf": "font/ttf",
  ".png": "image/png",
  ".json": "application/json",
};
const PAGE = "/index.html";

export interface Served {
  origin: string;
  close: () => void;
}

/** Read once, so that a later build does not change an app that is open. */
function exportedFiles(): Map<string, Buffer | string> {
  return new Map(
    readdirSync("dist", { recursive: true, encoding: "utf8" })
      .filter((name) => statSync(join("dist", name)).isFile())
      .map((name) => [`/${name.replaceAll(sep, "/")}`, readFileSync(join("dist", name))]),
  );
}

/**
 * Serves the web export as a single-page app, on a free port of this machine only.
 * `prelude` is a script that the page runs before the app.
 */
export async function serveExport(prelude?: string): Promise<Served> {
  const files = exportedFiles();
  if (prelude) {
    const page = String(files.get(PAGE));
    files.set(
      PAGE,
      page.replace("<script", '<script src="/prelude.js" charset="utf-8"></script><script'),
    );
    files.set("/prelude.js", prelude);
  }
  const server = createServer((request, response) => {
    const asked = request.url?.split("?")[0] ?? PAGE;
    const path = files.has(asked) ? asked : PAGE;
    response.writeHead(200, { "content-type": TYPES[extname(path)] ?? "application/octet-stream" });
    response.end(files.get(path));
  });
  await new Promise<void>((listening) => server.listen(0, "127.0.0.1", listening));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { origin, close: () => void server.close() };
}
