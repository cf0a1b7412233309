import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCompareAction } from './useCompareAction';
import { ROUTES } from '../../../infrastructure/routes';
import { ActionRow } from '../../ui/ActionRow';
import { ListCard } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/showToast';
import { useCreateBuild } from '../useCreateBuild';

export function BuildMenuSheet({ build, onRename, onDelete, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveDuplicate } = useCreateBuild();
  const toggleCompare = useCompareAction();

  function duplicateAndClose() {
    const buildId = saveDuplicate(build.id);
    if (buildId !== null) {
      const openDuplicate = () => navigation.navigate(ROUTES.editor, { buildId });
      showToast(t('builds.actions.duplicated'), {
        action: { title: t('builds.actions.openDuplicate'), onPress: openDuplicate },
      });
    }
    onClose();
  }

  function toggleCompareAndClose() {
    toggleCompare(build.id);
    onClose();
  }

  return (
    <Sheet title={build.name} onClose={onClose}>
      <ListCard>
        <ActionRow icon="pencil-outline" title={t('builds.actions.rename')} onPress={onRename} />
        <ActionRow icon="content-copy" title={t('builds.actions.duplicate')} onPress={duplicateAndClose} />
        <ActionRow
          icon="chart-bar"
          title={t(build.inCompare ? 'builds.actions.removeFromCompare' : 'builds.actions.addToCompare')}
          onPress={toggleCompareAndClose}
        />
        <ActionRow isDestructive icon="trash-can-outline" title={t('common.delete')} onPress={onDelete} />
      </ListCard>
    </Sheet>
  );
}
