import { run } from "./run.mjs";

/**
 * Builds a release bundle as readable JavaScript, for the phone host. PHONE_BUNDLES names others.
 * @param {string} platform
 */
export function buildPlainBundle(platform) {
  if (process.env.PHONE_BUNDLES) return;
  const plain = "--no-bytecode --no-minify";
  run(`expo export --platform ${platform} ${plain} --output-dir .build/plain/${platform}`);
}
