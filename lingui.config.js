const { defineConfig } = require("@lingui/cli");
const { formatter } = require("@lingui/format-po");

module.exports = defineConfig({
  sourceLocale: "en",
  locales: ["en", "de", "es", "fr", "it", "pl", "pt", "ja"],
  catalogs: [
    {
      path: "<rootDir>/lib/language/catalogs/{locale}",
      include: ["app", "components", "lib"],
      exclude: ["**/*.test.*", "**/*.d.ts"],
    },
  ],
  // Line numbers would change the catalogs with every edit.
  format: formatter({ lineNumbers: false }),
});
