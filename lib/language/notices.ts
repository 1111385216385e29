import { t } from "@lingui/core/macro";

export function notMedicalNotice(): string {
  return t`Wheel Life is a tool for self-reflection. It is not a medical device and does not replace professional care. If you are struggling, please talk to a doctor or someone you trust.`;
}
