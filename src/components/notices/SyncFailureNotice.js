import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { Notice } from './Notice';
import { getSyncResultText } from './syncResultText';
import { syncNoticeDismissed } from '../../../redux/catalog/catalogSlice';
import { selectIsSyncPending, selectSync } from '../../../redux/catalog/selectors';
import { updateCatalog } from '../../../redux/updateCatalog';
import { showToast } from '../ui/showToast';

export function SyncFailureNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const isSyncPending = useSelector(selectIsSyncPending);

  async function retryAndReport() {
    await dispatch(updateCatalog());
    const sync = selectSync(store.getState());
    if (sync.status === 'failed') {
      showToast(t('settings.notices.stillUnsynced'), { type: 'error', detail: getSyncResultText(t, sync) });
    } else {
      showToast(getSyncResultText(t, sync));
    }
  }

  return (
    <Notice
      tone="quiet"
      icon="cloud-off-outline"
      message={t('settings.notices.syncFailed')}
      isRetrying={isSyncPending}
      onRetry={retryAndReport}
      onDismiss={() => dispatch(syncNoticeDismissed())}
    />
  );
}
