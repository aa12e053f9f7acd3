import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export const deviceCrypto = {
  /** The SHA-256 of a Uint8Array, in lower-case hex. It blocks while it runs. */
  async sha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  newId: () => randomUUID(),
};
