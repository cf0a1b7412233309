import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Notice } from './Notice';
import { retrySaving } from '../../../redux/builds/thunks';
import { showToast } from '../ui/showToast';

export function SaveFailureNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function retryAndReport() {
    const isSaved = await dispatch(retrySaving());
    if (isSaved) {
      showToast(t('settings.notices.saved'));
    } else {
      showToast(t('settings.notices.stillUnsaved'), {
        type: 'error',
        detail: t('settings.notices.stillUnsavedDetail'),
      });
    }
  }

  return (
    <Notice tone="error" icon="alert-circle" message={t('settings.notices.saveFailed')} onRetry={retryAndReport} />
  );
}
