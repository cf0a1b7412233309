import dayjs from 'dayjs';

import { formatBackup, getBackupFileName } from './backupFile';
import { selectSavedBuilds } from '../builds/selectors';

/** Leaves out the retailer links, which a restore ignores and which are a fifth of a build's text. */
function serializeWithoutLinks(build) {
  const items = build.items.map((item) =>
    item.cachedPart
      ? { ...item, cachedPart: { ...item.cachedPart, amazonUrl: undefined, rakutenUrl: undefined } }
      : item,
  );
  return JSON.stringify({ ...build, items });
}

/** Hands all saved builds to the share dialog as one file. Rejects when the file cannot be written or shared. */
export function exportBackup() {
  return async (dispatch, getState, { clock, files, scheduler }) => {
    const buildTexts = await scheduler.mapInTimeSlices(selectSavedBuilds(getState()), serializeWithoutLinks);
    await files.shareFile({
      fileName: getBackupFileName(dayjs(clock.getNow()).format('YYYY-MM-DD-HHmm')),
      content: formatBackup(buildTexts),
      mimeType: 'application/json',
    });
  };
}
