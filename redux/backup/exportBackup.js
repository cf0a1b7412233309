import dayjs from 'dayjs';

import { formatBackup, getBackupFileName } from './backupFile';
import { selectSavedBuilds } from '../builds/selectors';

/** Hands all saved builds to the share dialog as one file. Rejects when the file cannot be written or shared. */
export function exportBackup() {
  return async (dispatch, getState, { clock, files, scheduler }) => {
    const buildTexts = await scheduler.mapInTimeSlices(selectSavedBuilds(getState()), JSON.stringify);
    await files.shareFile({
      fileName: getBackupFileName(dayjs(clock.getNow()).format('YYYY-MM-DD-HHmm')),
      content: formatBackup(buildTexts),
      mimeType: 'application/json',
    });
  };
}
