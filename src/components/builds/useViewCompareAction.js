import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../infrastructure/routes';

/** Returns the toast action that opens the Compare tab. */
export function useViewCompareAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    title: t('builds.actions.viewCompare'),
    onPress: () => navigation.navigate(ROUTES.tabs, { screen: ROUTES.compare }, { pop: true }),
  };
}
