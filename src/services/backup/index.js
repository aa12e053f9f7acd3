// A backup in memory is { createdAt, settings, snapshots }. docs/backup.md describes the file.

export { MAX_BACKUP_MEGABYTES, readBackupFile, writeBackupFile } from './file.js';
export { planMerge } from './merge.js';
