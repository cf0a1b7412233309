import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PreviewSheet } from './components/PreviewSheet';
import { selectBuildById, selectBuildItems, selectOtherItems } from '../../../redux/builds/selectors';
import { selectBuildEvaluation } from '../../../redux/compatibility/selectors';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Sheet } from '../../components/ui/Sheet';

export function ShareSheet({ buildId, onClose }) {
  const { t } = useTranslation();
  const build = useSelector((state) => selectBuildById(state, buildId));
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const otherItems = useSelector((state) => selectOtherItems(state, buildId));
  const evaluation = useSelector((state) => selectBuildEvaluation(state, buildId));

  if (items.length === 0) {
    return (
      <Sheet title={t('share.title')} onClose={onClose}>
        <EmptyState icon="export-variant" title={t('share.empty.title')} message={t('share.empty.message')}>
          <Button title={t('share.empty.action')} onPress={onClose} />
        </EmptyState>
      </Sheet>
    );
  }
  return <PreviewSheet build={{ name: build.name, items, otherItems, evaluation }} onClose={onClose} />;
}
