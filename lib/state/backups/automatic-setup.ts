import { t } from "@lingui/core/macro";

import { openBackupFolder, pickFolder } from "@/lib/device/backup-folder";
import { localDateAt } from "@/lib/journal/dates";
import { placeText } from "@/lib/language/backup-places";

import { ask, showMessage } from "../prompts";
import { backUpIfDue, changeAutomatic } from "./automatic-timing";
import { NO_FOLDER, readAutomatic } from "./facts";
import { keepOnThisPhone } from "./home-offer";
import { ensureKey } from "./recovery-key";

async function chooseFolder(): Promise<boolean> {
  const title = t`Where should backups go?`;
  if (!(await ask({ title, message: placeText("android"), action: t`Choose a folder` })))
    return false;
  const folder = await pickFolder().catch(() => showMessage(t`Couldn't use that folder.`));
  if (!folder) return false;
  await changeAutomatic((now) => (now.folder === folder ? {} : { ...NO_FOLDER, folder }));
  return true;
}

function hasFolder(): boolean {
  try {
    return openBackupFolder(readAutomatic().folder) !== undefined;
  } catch {
    return false;
  }
}

/** Asks for whatever is lacking, and backs up. It mends a pause too. False if the user gives up. */
export async function startAutomaticBackups(): Promise<boolean> {
  const isReady = (await ensureKey()) && (hasFolder() || (await chooseFolder()));
  const dailyOn = localDateAt(new Date());
  if (isReady) await changeAutomatic(() => ({ on: true, isBehind: true, isDue: true, dailyOn }));
  await backUpIfDue();
  return isReady;
}

export async function stopAutomaticBackups(): Promise<void> {
  await keepOnThisPhone();
  await changeAutomatic(() => ({ on: false, trouble: undefined }));
}

export async function changeFolder(): Promise<void> {
  if (await chooseFolder()) await backUpIfDue();
}
