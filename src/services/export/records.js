import * as z from 'zod/mini';
import { BLANK_RECORD } from '../../slicing/exportConflicts.js';
import { recordError } from '../../utils/recordError.js';

// A private file, which can be made to reach the disk before an export touches a folder.
const RECORDS_FILE = 'exports.json';

const MAX_FOLDERS = 200;

const range = z.object({ prefix: z.string(), digits: z.int(), from: z.int(), to: z.int() });

const storedRecords = z.array(
  z.object({
    uri: z.string(),
    projectId: z.nullable(z.string()),
    owners: z.array(z.tuple([z.string(), z.string()])),
    unfinished: z.array(range),
  }),
);

/** The records (see exportConflicts.js) of the folders that were last exported to, by URI. */
export function createRecords({ logs }) {
  async function readAll() {
    try {
      return storedRecords.parse(await logs.read(RECORDS_FILE));
    } catch (error) {
      recordError(error, 'reading the records of exports');
      return [];
    }
  }

  return {
    read: async (uri) => (await readAll()).find((record) => record.uri === uri) ?? BLANK_RECORD,

    async write(uri, record) {
      const others = (await readAll()).filter((other) => other.uri !== uri);
      await logs.write(RECORDS_FILE, [{ ...record, uri }, ...others].slice(0, MAX_FOLDERS));
    },
  };
}
