import { useTranslation } from 'react-i18next';

import { useSavedToast } from '../useSavedToast';
import { useToggleCompare } from '../useToggleCompare';
import { useViewCompareAction } from '../useViewCompareAction';

/** Toggles a build in Compare from another screen, with a toast that leads to Compare. */
export function useCompareAction() {
  const { t } = useTranslation();
  const showSavedToast = useSavedToast();
  const toggleCompare = useToggleCompare();
  const action = useViewCompareAction();

  return (buildId) => {
    const outcome = toggleCompare(buildId, action);
    if (outcome === 'added') {
      showSavedToast(t('builds.actions.addedToCompare'), { action });
    } else if (outcome === 'removed') {
      showSavedToast(t('builds.actions.removedFromCompare'));
    }
  };
}
