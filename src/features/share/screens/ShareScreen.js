import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBuildById, selectBuildItems } from '../../../../redux/builds/selectors';
import { selectBuildEvaluation } from '../../../../redux/compatibility/selectors';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { RouteSheet } from '../../../components/ui/Sheet';
import { PreviewSheet } from '../components/PreviewSheet';

export function ShareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { buildId } = route.params;
  const build = useSelector((state) => selectBuildById(state, buildId));
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const evaluation = useSelector((state) => selectBuildEvaluation(state, buildId));
  const closeSheet = () => navigation.goBack();

  if (items.length === 0) {
    return (
      <RouteSheet title={t('share.title')} onClose={closeSheet}>
        <EmptyState icon="export-variant" title={t('share.empty.title')} message={t('share.empty.message')}>
          <Button title={t('share.empty.action')} onPress={closeSheet} />
        </EmptyState>
      </RouteSheet>
    );
  }
  return <PreviewSheet name={build.name} items={items} evaluation={evaluation} onClose={closeSheet} />;
}
