import { deviceCrypto } from '../../src/services/device/crypto.js';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digest: async (algorithm, bytes) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});

test('a hash is SHA-256 in hex, with its leading zeros', async () => {
  expect(await deviceCrypto.sha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('each id is a new UUID', () => {
  expect(deviceCrypto.newId()).toMatch(/^[\da-f-]{36}$/);
  expect(deviceCrypto.newId()).not.toBe(deviceCrypto.newId());
});
