import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

import { nativeModule } from "../native-calls";
import type { StandIn } from "../stand-in";

type Binary = string | Uint8Array;

function bytesOf(input: Binary): Uint8Array {
  return typeof input === "string" ? Buffer.from(input, "base64") : input;
}

export const crypto: StandIn = (app) => {
  /** A phone does this work on another thread, so it is no part of JavaScript's time. */
  function offThread<Result>(work: () => Result): Result {
    const before = process.cpuUsage();
    const result = work();
    const { user, system } = process.cpuUsage(before);
    app.device.cpuTime.main -= (user + system) / 1000;
    return result;
  }

  class EncryptionKey {
    constructor(readonly secret: Buffer) {}

    async encoded(encoding: "hex"): Promise<string> {
      return this.secret.toString(encoding);
    }
  }

  class SealedData {
    readonly ivSize = 12;
    readonly tagSize = 16;
    readonly combinedSize: number = 0;

    constructor(readonly content: Buffer) {
      this.combinedSize = content.length;
      if (content.length < 28) throw new Error("Invalid SealedData config");
    }

    async combined(encoding: "base64"): Promise<string> {
      return offThread(() => this.content.toString(encoding));
    }
  }

  const classes = { EncryptionKey, SealedData };
  // Native code makes these objects, so it is here that their methods are opened to faults.
  const shared = nativeModule(app, "ExpoCryptoAES", classes) as typeof classes;
  const keyMakers = {
    generate: async (bits: number) => new shared.EncryptionKey(randomBytes(bits / 8)),
    import: async (text: string, encoding: "hex") =>
      new shared.EncryptionKey(Buffer.from(text, encoding)),
  };
  const fromParts = (nonce: Binary, rest: Binary): SealedData =>
    new shared.SealedData(Buffer.concat([bytesOf(nonce), bytesOf(rest)]));
  Object.assign(EncryptionKey, nativeModule(app, "EncryptionKey", keyMakers));
  Object.assign(SealedData, nativeModule(app, "SealedData", { fromParts }));

  return {
    expo: {
      ExpoCrypto: {
        digestStringAsync: async (algorithm: string, text: string) =>
          createHash(algorithm).update(text).digest("hex"),
      },
      ExpoCryptoAES: {
        ...classes,
        async encryptAsync(plain: Binary, { secret }: EncryptionKey) {
          const nonce = randomBytes(12);
          const cipher = createCipheriv("aes-128-gcm", secret, nonce);
          const encrypt = (): Buffer =>
            Buffer.concat([
              nonce,
              cipher.update(bytesOf(plain)),
              cipher.final(),
              cipher.getAuthTag(),
            ]);
          return new shared.SealedData(offThread(encrypt));
        },
        async decryptAsync({ content }: SealedData, { secret }: EncryptionKey) {
          const cipher = createDecipheriv("aes-128-gcm", secret, content.subarray(0, 12));
          cipher.setAuthTag(content.subarray(-16));
          // As before Android 10, whose cipher asks for more room than it fills.
          const spare = Buffer.alloc(app.device.os === "android" ? 16 : 0);
          return Buffer.concat([cipher.update(content.subarray(12, -16)), cipher.final(), spare]);
        },
      },
    },
  };
};
