import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../../infrastructure/routes';
import { useSavedToast } from '../useSavedToast';
import { useToggleCompare } from '../useToggleCompare';

/** Toggles a build in Compare from another screen, with a toast that leads to Compare. */
export function useCompareAction() {
  const { t } = useTranslation();
  const showSavedToast = useSavedToast();
  const navigation = useNavigation();
  const toggleCompare = useToggleCompare();

  const action = {
    title: t('builds.actions.viewCompare'),
    onPress: () => navigation.navigate(ROUTES.tabs, { screen: ROUTES.compare }, { pop: true }),
  };

  return (buildId) => {
    const outcome = toggleCompare(buildId, action);
    if (outcome === 'added') {
      showSavedToast(t('builds.actions.addedToCompare'), { action });
    } else if (outcome === 'removed') {
      showSavedToast(t('builds.actions.removedFromCompare'));
    }
  };
}
