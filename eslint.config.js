const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const lingui = require("eslint-plugin-lingui");

const SOURCE = ["{app,components,lib,modules}/**/*.{ts,tsx}"];
const TESTS = ["**/*.{test,spec}.{ts,tsx}"];

/** From the screens down. A layer may import only those after it, and the two leaves. */
const LAYERS = [
  ["app"],
  ["components"],
  ["lib/state"],
  ["lib/storage", "lib/device"],
  ["lib/documents"],
  ["lib/language"],
  ["lib/journal"],
  ["lib/content", "lib/look"],
];

const zones = LAYERS.flatMap((layer, depth) =>
  layer.map((target) => ({
    target,
    from: [...LAYERS.slice(0, depth + 1).flat(), "testing"].filter((other) => other !== target),
    message: "Imports run one way; see docs/architecture.md.",
  })),
);

const OFFLINE = "Nothing but store billing may use the network.";
const NETWORK = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const PUSH = [
  "getExpoPushTokenAsync",
  "getDevicePushTokenAsync",
  "setAutoServerRegistrationEnabledAsync",
  "subscribeToTopicAsync",
];
const DOWNLOADS = ["sendBeacon", "downloadFileAsync", "createDownloadTask", "createUploadTask"];
const HERMES = "Hermes lacks this, so it would throw on a phone.";
const OUTSIDE_TEXT = ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])";
const BARE_STRING = {
  selector: `${OUTSIDE_TEXT} > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])`,
  message: "A phone allows a string only inside Text, though a browser takes it.",
};
const UNBUNDLED = "metro/left-out.js may leave this out of the bundle.";
/** All that the app imports from each library that a release holds only part of. */
const BUNDLED = {
  "expo-router": `Navigator Redirect router Stack TabRouter useFocusEffect useIsFocused
    useLocalSearchParams useNavigation usePathname withLayoutContext`,
  "expo-router/react-navigation":
    "NavigationContext StackActions useNavigationBuilder usePreventRemove",
  "react-native-gesture-handler": "Gesture GestureDetector GestureHandlerRootView",
  "react-native-reanimated": `default cancelAnimation Easing interpolate ReduceMotion
    useAnimatedStyle useSharedValue withTiming`,
  "react-native-screens": "FullWindowOverlay Screen ScreenContainer",
  "react-native-svg": "default Circle Defs G Path RadialGradient Rect Stop Svg Text TSpan",
};
const UNBUNDLED_USES = [
  "JSXMemberExpression[object.name=Animated][property.name=/FlatList|ScrollView/]",
  "NewExpression[callee.name=/Stream$/]",
  "CallExpression[callee.property.name=/^(stream|readableStream|writableStream)$/]",
].map((selector) => ({ selector, message: UNBUNDLED }));

const bannedImports = (...extra) => [
  "error",
  {
    paths: [
      { name: "expo/fetch", message: OFFLINE },
      { name: "expo-notifications", importNames: PUSH, message: OFFLINE },
      {
        name: "react-native",
        importNames: ["Alert"],
        message: "Use `ask`: browsers show no Alert.",
      },
      ...Object.entries(BUNDLED).map(([name, names]) => ({
        name,
        allowImportNames: names.split(/\s+/),
        allowTypeImports: true,
        message: UNBUNDLED,
      })),
    ],
    patterns: [
      { regex: "^(@lingui/message-utils|expo-router/(?!react-navigation$))", message: UNBUNDLED },
      ...extra,
    ],
  },
];
const NETINFO = {
  group: ["@react-native-community/netinfo"],
  message: "Use lib/device/connection.",
};
const PLATFORM = { regex: "^(react|expo|@react|@expo|zustand)", message: "This layer is pure." };
const WORDS = { regex: "^@lingui", message: "Rules return facts; lib/language words them." };

/** What is not language: keys and codes, which are one word and no capitalised one, signs, and SVG paths. */
const UNTRANSLATED = {
  ignore: [
    "^(?![A-Z][a-z])\\S*$",
    "^[^A-Za-z]*$",
    "^M\\d|^[MALZ\\d\\s]+$",
    "^use no memo$",
    "^Wheel Life$",
  ],
  ignoreNames: [
    "d",
    "viewBox",
    "transform",
    "transition",
    "backgroundImage",
    "fontFamily",
    "testID",
  ],
  ignoreFunctions: ["Error", "RegExp", "familyList", "console.*", "require*"],
};

module.exports = defineConfig([
  { ignores: ["dist", ".build", ".expo", "ios", "android", "expo-env.d.ts"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      // TypeScript checks these, and far more quickly.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["*.js", "plugins/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  {
    files: SOURCE,
    ignores: TESTS,
    plugins: { lingui },
    rules: {
      "lingui/no-unlocalized-strings": ["error", UNTRANSLATED],
      "lingui/t-call-in-function": "error",
      "lingui/no-expression-in-message": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-imports": bannedImports(NETINFO),
      "no-restricted-syntax": ["error", BARE_STRING, ...UNBUNDLED_USES],
      "no-restricted-globals": ["error", ...NETWORK.map((name) => ({ name, message: OFFLINE }))],
      "no-restricted-properties": [
        "error",
        ...["globalThis", "global", "window", "self"].flatMap((object) =>
          NETWORK.map((property) => ({ object, property, message: OFFLINE })),
        ),
        ...[...PUSH, ...DOWNLOADS].map((property) => ({ property, message: OFFLINE })),
        ...["toSorted", "groupBy", "randomUUID"].map((property) => ({ property, message: HERMES })),
        ...[
          "Segmenter",
          "PluralRules",
          "RelativeTimeFormat",
          "ListFormat",
          "Locale",
          "DisplayNames",
        ].map((property) => ({
          object: "Intl",
          property,
          message: HERMES,
        })),
      ],
    },
  },
  {
    files: ["lib/{language,documents,content}/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": bannedImports(PLATFORM) },
  },
  {
    files: ["lib/{journal,storage}/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": bannedImports(PLATFORM, WORDS) },
  },
  // These hold names that are stored, in journals or as folders, and never shown as they are.
  {
    files: [
      "lib/content/{areas,languages,value-words}.ts",
      "lib/journal/assessment/answers.ts",
      "lib/device/cache.ts",
    ],
    rules: { "lingui/no-unlocalized-strings": "off" },
  },
  { files: ["lib/device/connection.ts"], rules: { "no-restricted-imports": bannedImports() } },
]);
