import { t } from "@lingui/core/macro";

export function notConfirmedText(): string {
  return t`Your phone couldn't confirm that it's you. Try again.`;
}

export function noScreenLockText(): string {
  return t`App lock needs a screen lock. Set one in the system settings.`;
}
