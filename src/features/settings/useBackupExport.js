import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { exportBackup } from '../../../redux/backup/exportBackup';
import { selectBuildCount } from '../../../redux/builds/selectors';
import { showToast } from '../../components/ui/showToast';

export function useBackupExport() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const buildCount = useSelector(selectBuildCount);
  const [isExporting, setIsExporting] = useState(false);

  // There is no success message, because the share dialog does not report whether the file was saved.
  async function shareBackup() {
    if (buildCount === 0) {
      showToast(t('settings.backup.nothingToExport'), { type: 'info' });
      return;
    }
    setIsExporting(true);
    try {
      await dispatch(exportBackup());
    } catch {
      showToast(t('settings.backup.exportFailed'), { type: 'error', detail: t('settings.backup.exportFailedDetail') });
    }
    setIsExporting(false);
  }

  return { isExporting, shareBackup };
}
