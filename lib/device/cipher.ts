import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
} from "expo-crypto";

// AES-128-GCM. A key is 32 lower-case hex digits.

/** Twelve bytes, in base64. */
const NONCE_LENGTH = 16;

export async function newKey(): Promise<string> {
  return (await AESEncryptionKey.generate(AESKeySize.AES128)).encoded("hex");
}

/** Tells keys apart without giving one away. */
export async function keyIdOf(key: string): Promise<string> {
  return (await digestStringAsync(CryptoDigestAlgorithm.SHA256, key)).slice(0, 8);
}

/** Base64 of a fresh nonce, the ciphertext and its tag. */
export async function seal(text: string, key: string): Promise<string> {
  const secret = await AESEncryptionKey.import(key, "hex");
  return (await aesEncryptAsync(new TextEncoder().encode(text), secret)).combined("base64");
}

async function decrypt(sealed: string, key: string): Promise<Uint8Array> {
  const secret = await AESEncryptionKey.import(key, "hex");
  // Not `fromCombined`, which on Android takes no base64, whatever its type says.
  const parts = AESSealedData.fromParts(sealed.slice(0, NONCE_LENGTH), sealed.slice(NONCE_LENGTH));
  const bytes = await aesDecryptAsync(parts, secret);
  // Before Android 10, zeros come back in the tag's place.
  return bytes.subarray(0, parts.combinedSize - parts.ivSize - parts.tagSize);
}

/** Nothing if the key is wrong or the text has changed. Rejects if the device is at fault. */
export async function unseal(sealed: string, key: string): Promise<Uint8Array | undefined> {
  try {
    return await decrypt(sealed, key);
  } catch {
    // A bad text and a lack of memory fail alike, so a good text of this size is tried first.
    await decrypt(await seal(" ".repeat((sealed.length * 3) / 4), key), key);
    return decrypt(sealed, key).catch(() => undefined);
  }
}
