import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MAX_COMPARED_BUILD_COUNT } from '../../../redux/builds/limits';
import { toggleCompare } from '../../../redux/builds/thunks';
import { showToast } from '../ui/showToast';

/** Returns a function that adds a build to Compare or removes it, and shows a toast when Compare is full. */
export function useToggleCompare() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (buildId, toastAction) => {
    const outcome = dispatch(toggleCompare(buildId));
    if (outcome === 'limitReached') {
      showToast(t('builds.compareLimit.title'), {
        type: 'info',
        detail: t('builds.compareLimit.detail', { limit: MAX_COMPARED_BUILD_COUNT }),
        action: toastAction,
      });
    }
    return outcome;
  };
}
