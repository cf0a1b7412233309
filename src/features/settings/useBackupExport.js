import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { exportBackup } from '../../../redux/backup/exportBackup';
import { selectBuildCount, selectHasLoadFailure, selectUnreadableBuilds } from '../../../redux/builds/selectors';
import { showToast } from '../../components/ui/showToast';

/** `exportStatus` is 'idle', 'confirming' (the backup would leave out unreadable builds) or 'busy'. */
export function useBackupExport() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const buildCount = useSelector(selectBuildCount);
  const hasLoadFailure = useSelector(selectHasLoadFailure);
  const hasUnreadableBuilds = useSelector(selectUnreadableBuilds).length > 0;
  const [exportStatus, setExportStatus] = useState('idle');

  // There is no success message, because the share dialog does not report whether the file was saved.
  async function shareBackup() {
    setExportStatus('busy');
    try {
      await dispatch(exportBackup());
    } catch {
      showToast(t('settings.backup.exportFailed'), { type: 'error', detail: t('settings.backup.exportFailedDetail') });
    }
    setExportStatus('idle');
  }

  function requestExport() {
    if (hasUnreadableBuilds || hasLoadFailure) {
      setExportStatus('confirming');
    } else if (buildCount === 0) {
      showToast(t('settings.backup.nothingToExport'), { type: 'info' });
    } else {
      shareBackup();
    }
  }

  return { exportStatus, requestExport, shareBackup, cancelExport: () => setExportStatus('idle') };
}
