// A release bundle holds no English of its own, so a message that was never extracted shows as its id.
import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";

for (const catalog of await getCatalogs(getConfig())) {
  const written = (await catalog.collect()) ?? {};
  const extracted = (await catalog.read("en")) ?? {};
  for (const [id, { message }] of Object.entries({ ...written, ...extracted })) {
    if (id in written && id in extracted) continue;
    console.error(`The catalogs are out of date at "${message}". Run npm run extract.`);
    process.exitCode = 1;
  }
}
