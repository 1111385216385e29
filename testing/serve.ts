import { readFileSync, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { extname, join } from "node:path";

const TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".ttf": "font/ttf",
  ".png": "image/png",
  ".json": "application/json",
};

/** Serves the web export on this machine only, as a single-page app. Port 0 takes a free one. */
export async function serveExport(port = 0): Promise<{ origin: string; close: () => void }> {
  const server = createServer((request, response) => {
    const asked = join("dist", join("/", new URL(request.url ?? "/", "http://host").pathname));
    const path = statSync(asked, { throwIfNoEntry: false })?.isFile() ? asked : "dist/index.html";
    response.writeHead(200, { "content-type": TYPES[extname(path)] ?? "application/octet-stream" });
    response.end(readFileSync(path));
  });
  await new Promise<void>((listening) => server.listen(port, "127.0.0.1", listening));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { origin, close: () => void server.close() };
}
