import type { StandIn } from "../stand-in";
import { animation } from "./animation";
import { asyncStorage } from "./async-storage";
import { authentication } from "./authentication";
import { billing } from "./billing";
import { clipboard } from "./clipboard";
import { crypto } from "./crypto";
import { datePicker } from "./date-picker";
import { expoCore } from "./expo-core";
import { feedback } from "./feedback";
import { fileSystem } from "./file-system";
import { fileTransfers } from "./file-transfers";
import { network } from "./network";
import { notifications } from "./notifications";
import { privacyGuard } from "./privacy-guard";
import { reactNative } from "./react-native";
import { secureStore } from "./secure-store";
import { settings } from "./settings";
import { svg } from "./svg";

export const STAND_INS: StandIn[] = [
  animation,
  asyncStorage,
  authentication,
  billing,
  clipboard,
  crypto,
  datePicker,
  expoCore,
  feedback,
  fileSystem,
  fileTransfers,
  network,
  notifications,
  privacyGuard,
  reactNative,
  secureStore,
  settings,
  svg,
];
