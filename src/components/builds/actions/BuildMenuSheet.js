import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCompareAction } from './useCompareAction';
import { ROUTES } from '../../../infrastructure/routes';
import { ActionRow } from '../../ui/ActionRow';
import { ListCard } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { useCreateBuild } from '../useCreateBuild';
import { useSavedToast } from '../useSavedToast';

export function BuildMenuSheet({ build, onRename, onDelete, onClose }) {
  const { t } = useTranslation();
  const showSavedToast = useSavedToast();
  const navigation = useNavigation();
  const { saveDuplicate } = useCreateBuild();
  const toggleCompare = useCompareAction();

  function duplicateAndClose() {
    const buildId = saveDuplicate(build.id);
    if (buildId !== null) {
      const openDuplicate = () => navigation.navigate(ROUTES.editor, { buildId });
      showSavedToast(t('builds.actions.duplicated'), {
        action: { title: t('builds.actions.openDuplicate'), onPress: openDuplicate },
      });
    }
    onClose();
  }

  function toggleCompareAndClose() {
    toggleCompare(build.id);
    onClose();
  }

  function closeAndOpenShoppingList() {
    onClose();
    navigation.navigate(ROUTES.shoppingList, { buildId: build.id });
  }

  return (
    <Sheet title={build.name} onClose={onClose}>
      <ListCard>
        {build.items.length + build.otherItems.length > 0 && (
          <ActionRow icon="cart-outline" title={t('builds.shopping.open')} onPress={closeAndOpenShoppingList} />
        )}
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
