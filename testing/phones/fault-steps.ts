import { clipboardOf } from "@/testing/phone-host/modules/clipboard";
import { secretsOf } from "@/testing/phone-host/modules/secure-store";
import type { Phone } from "@/testing/phone-host/phone";

const BACKUP_CALLS =
  /^(ExpoCrypto|EncryptionKey|SealedData|ExpoSecureStore|ExpoSharing|ExpoDocumentPicker|FileSystem(?!.*validatePath))|AsyncStorage\.multiSet/;

/** What outlasts the app. Files count by their length, since each has a nonce of its own. */
function stateOf(phone: Phone): string {
  const files = [...phone.files.files].map(([uri, { length }]) => [uri, length]);
  return JSON.stringify([phone.storage.entries, files, [...secretsOf(phone).items]]);
}

/** Returns the way to kill the app and put the phone back as it is now. */
export function rememberPhone(phone: Phone): () => void {
  const { entries } = phone.storage;
  const [files, folders] = [[...phone.files.files], [...phone.files.folders]];
  const [secrets, copied] = [[...secretsOf(phone).items], clipboardOf(phone).text];
  return () => {
    phone.kill();
    // Their arguments would keep every earlier launch in memory.
    phone.calls.length = 0;
    phone.storage.reset(entries);
    Object.assign(phone.files, { files: new Map(files), folders: new Set(folders), shared: [] });
    secretsOf(phone).items = new Map(secrets);
    clipboardOf(phone).text = copied;
  };
}

const isMiss = ({ message }: Error): boolean => message.startsWith("Found no ");

interface Trial {
  prepare?: () => Promise<unknown>;
  act: () => Promise<unknown>;
  /** Which of the calls that a backup depends on are to fail. It is told of those before. */
  among?: (name: string, earlier: readonly string[]) => boolean;
  /** With the app still running. */
  afterFailure?: (call: string) => unknown;
  /** With the app ended, once for each state that a failure or a kill can leave the phone in. */
  afterEither: (fault: string) => unknown;
}

/**
 * Fails the first native call, then the second, and so on, and returns how many there were.
 * A kill at a call needs no run of its own: it leaves the phone as it was when that call began.
 */
export async function faultEachCall(phone: Phone, trial: Trial): Promise<number> {
  const states = new Map<string, { fault: string; putBack: () => void }>();
  const keepState = (fault: string): unknown =>
    states.set(stateOf(phone), { fault, putBack: rememberPhone(phone) });

  async function failCall(nth: number): Promise<string | undefined> {
    const earlier: string[] = [];
    const chosen: string[] = [];
    phone.fault = ({ name }) => {
      const isChosen = BACKUP_CALLS.test(name) && (trial.among?.(name, earlier) ?? true);
      earlier.push(name);
      if (!isChosen || chosen.push(name) !== nth + 1) return undefined;
      keepState(`a kill at ${name}`);
      return "fail";
    };
    // After a failure the next step's button may not be there.
    await trial.act().catch((error) => (chosen[nth] && isMiss(error) ? 0 : Promise.reject(error)));
    phone.fault = () => undefined;
    return chosen[nth];
  }

  let count = 0;
  for (; ; count++) {
    await trial.prepare?.();
    const call = await failCall(count);
    if (!call) break;
    keepState(`a failure of ${call}`);
    await trial.afterFailure?.(call);
  }
  for (const { fault, putBack } of states.values()) {
    putBack();
    await trial.afterEither(fault);
  }
  return count;
}
