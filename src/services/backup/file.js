import { MEGABYTE } from '../../constants/limits.js';
import { foldedName, nameStamp } from '../../slicing/fileNames.js';
import { recordError } from '../../utils/recordError.js';
import { Refusal } from '../../utils/Refusal.js';
import { fromDocument, invalidBackup, toDocument } from './document.js';

// Holds 500 projects of 4,096 frames even when every frame is both edited and excluded.
export const MAX_BACKUP_MEGABYTES = 64;

function checkSize(byteCount) {
  if (byteCount > MAX_BACKUP_MEGABYTES * MEGABYTE) {
    throw new Refusal('backupTooLarge', { limit: MAX_BACKUP_MEGABYTES });
  }
}

/** A file that is no JSON is a spoilt backup if it is named like one, and otherwise a wrong pick. */
function parseJson(bytes, name) {
  const refusal = (cause) => (/\.json$/i.test(name) ? cause : invalidBackup('notBackup'));
  let text;
  try {
    // A lenient decoder would silently garble the names in a file saved as Windows-1251.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal(invalidBackup('otherEncoding'));
  }
  if (text.trim() === '') throw invalidBackup('emptyFile');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw refusal(invalidBackup('backupDamaged', {}, error.message));
  }
}

export async function readBackupFile(files, { uri, name }) {
  checkSize(await files.sizeOf(uri));
  return fromDocument(parseJson(await files.readUri(uri), name));
}

/** Named by the local time to the second, and numbered if the folder has that name already. */
function freeName(createdAt, entries) {
  const stamp = nameStamp(createdAt);
  const taken = new Set(entries.map(({ name }) => name && foldedName(name)));
  let name = `kerf-backup-${stamp}.json`;
  for (let copy = 2; taken.has(name); copy += 1) name = `kerf-backup-${stamp}-${copy}.json`;
  return name;
}

async function writeNewFile(folder, createdAt, bytes) {
  try {
    const fileName = freeName(createdAt, await folder.list());
    return { fileName, entry: await folder.write(fileName, 'application/json', bytes) };
  } catch (cause) {
    throw new Refusal('writeFailed', {}, { cause });
  }
}

const unverified = (cause) => new Refusal('backupUnverified', {}, { cause });

/** Writes only what a restore would accept, and returns the file's name once it reads back. */
export async function writeBackupFile({ folder, crypto }, backup) {
  const document = toDocument(backup);
  const bytes = new TextEncoder().encode(JSON.stringify(document));
  checkSize(bytes.length);
  await fromDocument(document).catch((error) => Promise.reject(unverified(error)));

  const { fileName, entry } = await writeNewFile(folder, backup.createdAt, bytes);
  try {
    const readBack = await crypto.sha256(await entry.read());
    if (readBack !== (await crypto.sha256(bytes))) throw new Error('The file differs');
  } catch (error) {
    await entry.remove().catch((failure) => recordError(failure, 'removing a bad backup'));
    throw unverified(error);
  }
  return fileName;
}
