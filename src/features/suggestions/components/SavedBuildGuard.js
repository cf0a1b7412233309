import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBuildById, selectBuildItems, selectOtherItems } from '../../../../redux/builds/selectors';
import { getBuildParts, hasCoreParts } from '../../../../redux/compatibility/buildParts';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';

function findBlockingState({ items, otherItems }, requiresCoreParts) {
  const isEmptySlot = (slot) => !items.some((item) => item.slot === slot);
  // Such a line is a part that the PC has, so its slot is not really empty.
  const uncheckedItem = otherItems.find(({ uncheckedCategory }) => uncheckedCategory && isEmptySlot(uncheckedCategory));
  if (uncheckedItem) {
    return { name: 'unchecked', slot: uncheckedItem.uncheckedCategory };
  }
  return requiresCoreParts && !hasCoreParts(getBuildParts(items)) ? { name: 'incomplete' } : null;
}

/**
 * Renders `Content` with `{ header, build, items, otherItems }`, or a screen that says why the build cannot be used.
 */
export function SavedBuildGuard({ buildId, header, requiresCoreParts = false, Content }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const build = useSelector((state) => selectBuildById(state, buildId));
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const otherItems = useSelector((state) => selectOtherItems(state, buildId));

  if (!build) {
    return <Screen header={header} />;
  }
  const blockingState = findBlockingState({ items, otherItems }, requiresCoreParts);
  if (!blockingState) {
    return <Content header={header} build={build} items={items} otherItems={otherItems} />;
  }

  const category = blockingState.slot && t(`common.categories.${blockingState.slot}`);
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <EmptyState
          icon="progress-wrench"
          title={t(`suggestions.blocked.${blockingState.name}.title`)}
          message={t(`suggestions.blocked.${blockingState.name}.message`, { category })}
        >
          <Button variant="secondary" title={t('suggestions.blocked.action')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
