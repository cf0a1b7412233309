import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { MAX_COMPARED_BUILD_COUNT } from '../../../../redux/builds/limits';
import { selectBuildCount } from '../../../../redux/builds/selectors';
import { Screen } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/ScreenHeader';
import { TextButton } from '../../../components/ui/TextButton';
import { BuildPickerSheet, InlineBuildPicker } from '../components/BuildPicker';
import { Comparison } from '../components/Comparison';
import { TooFewBuilds } from '../components/TooFewBuilds';
import { selectComparedBuilds } from '../selectors';

const MIN_COMPARED_BUILD_COUNT = 2;

export function CompareScreen() {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Deferred, because this screen stays mounted behind the editor and must not delay an edit there.
  const builds = useDeferredValue(useSelector(selectComparedBuilds, shallowEqual));
  const hasEnoughSavedBuilds = useSelector((state) => selectBuildCount(state) >= MIN_COMPARED_BUILD_COUNT);
  const selectedCount = builds.length;
  const canCompare = selectedCount >= MIN_COMPARED_BUILD_COUNT;

  const header = (
    <TabHeader title={t('common.tabs.Compare')}>
      {canCompare && (
        <TextButton
          title={t('compare.edit', { selectedCount, limit: MAX_COMPARED_BUILD_COUNT })}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
    </TabHeader>
  );
  const emptyState = hasEnoughSavedBuilds ? <InlineBuildPicker selectedCount={selectedCount} /> : <TooFewBuilds />;

  return (
    <Screen header={header}>
      {canCompare ? <Comparison builds={builds} /> : emptyState}
      {isPickerOpen && <BuildPickerSheet selectedCount={selectedCount} onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}
