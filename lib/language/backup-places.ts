import { t } from "@lingui/core/macro";

/** What the place of this phone's automatic backups survives. */
export function placeText(os: string): string {
  return os === "ios"
    ? t`Backups go to Wheel Life's folder in Files. It is deleted with the app, and survives losing this phone only if the phone itself is backed up.`
    : t`A folder on this phone survives deleting the app. To survive losing the phone, it must be copied elsewhere.`;
}
