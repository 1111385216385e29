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

/** Nothing if the key is wrong or the text has changed. */
export async function unseal(sealed: string, key: string): Promise<Uint8Array | undefined> {
  const secret = await AESEncryptionKey.import(key, "hex");
  try {
    // Not `fromCombined`, which on Android takes no base64, whatever its type says.
    const parts = AESSealedData.fromParts(
      sealed.slice(0, NONCE_LENGTH),
      sealed.slice(NONCE_LENGTH),
    );
    return await aesDecryptAsync(parts, secret);
  } catch {
    return undefined;
  }
}
