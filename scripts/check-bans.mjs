// A ban that matches nothing passes in silence, so this gives ESLint code that each must refuse.
import { ESLint } from "eslint";

const SCREEN = "components/kit/probe.ts";
const RULE = "lib/journal/probe.ts";
const NETWORK = /may use the network/;
const HERMES = /Hermes lacks this/;
const UNBUNDLED = /out of the bundle/;
const ONE_WAY = /Imports run one way/;

/** @type {[file: string, code: string, refusal: RegExp][]} */
const PROBES = [
  [SCREEN, "fetch('/');", NETWORK],
  [SCREEN, "new WebSocket('/');", NETWORK],
  [SCREEN, "globalThis.fetch('/');", NETWORK],
  [SCREEN, "navigator.sendBeacon('/');", NETWORK],
  [SCREEN, "import { fetch } from 'expo/fetch';", NETWORK],
  [SCREEN, "import { getExpoPushTokenAsync } from 'expo-notifications';", NETWORK],
  [SCREEN, "import NetInfo from '@react-native-community/netinfo';", /lib\/device\/connection/],
  [SCREEN, "import { Alert } from 'react-native';", /show no Alert/],
  [SCREEN, "import { FadeIn } from 'react-native-reanimated';", UNBUNDLED],
  [SCREEN, "import { SvgXml } from 'react-native-svg';", UNBUNDLED],
  [SCREEN, "import { Header } from 'expo-router/react-navigation';", UNBUNDLED],
  [SCREEN, "import { NativeTabs } from 'expo-router/unstable-native-tabs';", UNBUNDLED],
  [SCREEN, "import { compileMessage } from '@lingui/message-utils/compileMessage';", UNBUNDLED],
  [SCREEN, "new ReadableStream();", UNBUNDLED],
  [SCREEN, "file.writableStream();", UNBUNDLED],
  [`${SCREEN}x`, "<Animated.ScrollView />;", UNBUNDLED],
  [`${SCREEN}x`, "<>{' '}<View /></>;", /only inside Text/],
  [`${SCREEN}x`, "<View>Words</View>;", /only inside Text/],
  [RULE, "[].toSorted();", HERMES],
  [RULE, "Object.groupBy([], String);", HERMES],
  [RULE, "crypto.randomUUID();", HERMES],
  [RULE, "new Intl.Segmenter();", HERMES],
  [RULE, "import { useState } from 'react';", /layer is pure/],
  [RULE, "import { apply } from '@/lib/state/apply';", ONE_WAY],
  [RULE, "import { headKey } from '../storage/keys';", ONE_WAY],
  ["lib/state/probe.ts", "import { Page } from '@/components/kit/page';", ONE_WAY],
  [SCREEN, "import { sampleJournal } from '@/testing/sample';", ONE_WAY],
];

const eslint = new ESLint();
for (const [filePath, code, refusal] of PROBES) {
  const [result] = await eslint.lintText(code, { filePath });
  if (!result?.messages.some(({ message, severity }) => severity === 2 && refusal.test(message))) {
    console.error(`ESLint lets this through in ${filePath}: ${code}`);
    process.exitCode = 1;
  }
}
