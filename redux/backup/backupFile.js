import * as z from 'zod';

import { MAX_BUILD_COUNT } from '../builds/limits';
import { FORMAT_VERSION, isNewerFormat, zFormatVersion } from '../builds/storedBuild';
import { parseJson } from '../storage/parseJson';

export const MAX_BACKUP_SIZE_MB = 50;

const BACKUP_FORMAT = 'kumiki-backup';

const zBackupEnvelope = z.object({ formatVersion: zFormatVersion, builds: z.custom(Array.isArray) });

export class BackupError extends Error {
  /**
   * @param {'tooLarge' | 'readFailed' | 'emptyFile' | 'notBackup' | 'damaged' | 'tooNew' | 'tooManyBuilds'
   *   | 'invalidBuild' | 'limitExceeded'} kind
   */
  constructor(kind, messageParams = {}) {
    super(`Backup rejected: kind=${kind}`);
    this.name = 'BackupError';
    this.kind = kind;
    this.messageParams = messageParams;
  }
}

export function getBackupFileName(timestamp) {
  return `${BACKUP_FORMAT}-${timestamp}.json`;
}

/** `buildTexts` are serialized builds. Each takes one line of the file. */
export function formatBackup(buildTexts) {
  return `{"format":"${BACKUP_FORMAT}","formatVersion":${FORMAT_VERSION},"builds":[\n${buildTexts.join(',\n')}\n]}\n`;
}

/** Returns `{ formatVersion, builds }`, with the builds not yet validated. Throws a BackupError. */
export function parseBackup(fileText) {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') {
    throw new BackupError('emptyFile');
  }
  const backup = parseJson(text);
  if (backup === undefined && text.includes(`"${BACKUP_FORMAT}"`)) {
    throw new BackupError('damaged');
  }
  if (backup?.format !== BACKUP_FORMAT) {
    throw new BackupError('notBackup');
  }
  if (isNewerFormat(backup)) {
    throw new BackupError('tooNew');
  }
  if (!zBackupEnvelope.safeParse(backup).success) {
    throw new BackupError('damaged');
  }
  if (backup.builds.length > MAX_BUILD_COUNT) {
    throw new BackupError('tooManyBuilds', { buildCount: backup.builds.length, maxBuildCount: MAX_BUILD_COUNT });
  }
  return backup;
}
