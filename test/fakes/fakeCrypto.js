import { createHash } from 'node:crypto';

/** Real hashes, and ids that count up from `<prefix>-1`. */
export function createFakeCrypto(prefix = 'id') {
  let issued = 0;
  return {
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    newId: () => `${prefix}-${(issued += 1)}`,
  };
}
