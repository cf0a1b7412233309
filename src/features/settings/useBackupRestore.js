import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { planRestore } from '../../../redux/backup/planRestore';
import { restoreBuilds } from '../../../redux/backup/restoreBuilds';
import { showToast } from '../../components/ui/showToast';
import { useServices } from '../../contexts/ServicesContext';

const IDLE = { status: 'idle' };
const BUSY = { status: 'busy' };

/** `restore.status` is 'idle', 'busy', 'planned' (with `plan`) or 'rejected' (with `kind` and `messageParams`). */
export function useBackupRestore() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { files } = useServices();
  const [restore, setRestore] = useState(IDLE);

  async function pickBackup() {
    setRestore(BUSY);
    try {
      const file = await files.pickFile();
      setRestore(file ? { status: 'planned', plan: await dispatch(planRestore(file)) } : IDLE);
    } catch (error) {
      setRestore({ status: 'rejected', kind: error.kind ?? 'readFailed', messageParams: error.messageParams });
    }
  }

  async function confirmRestore() {
    const { newBuilds } = restore.plan;
    setRestore(BUSY);
    const isSaved = await dispatch(restoreBuilds(newBuilds));
    setRestore(IDLE);
    // AppNotices reports a failed write.
    if (isSaved) {
      showToast(t('settings.backup.restored', { count: newBuilds.length }));
    }
  }

  return { restore, pickBackup, confirmRestore, closeDialog: () => setRestore(IDLE) };
}
