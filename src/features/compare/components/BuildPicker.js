import partition from 'lodash/partition';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BuildPickerRow } from './BuildPickerRow';
import { MAX_COMPARED_BUILD_COUNT } from '../../../../redux/builds/limits';
import { selectComparedBuildIds, selectSavedBuilds } from '../../../../redux/builds/selectors';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { VirtualList } from '../../../components/ui/VirtualList';
import { colors, spacing } from '../../../infrastructure/theme';

function renderRow({ item: build }) {
  return <BuildPickerRow buildId={build.id} isSelected={build.inCompare} />;
}

/** Lists the builds selected at mount first, so that they are easy to find and no row moves when it is pressed. */
function BuildList({ header }) {
  const builds = useSelector(selectSavedBuilds);
  const [initiallySelectedIds] = useState(useSelector(selectComparedBuildIds));
  const orderedBuilds = useMemo(
    () => partition(builds, (build) => initiallySelectedIds.includes(build.id)).flat(),
    [builds, initiallySelectedIds],
  );

  return (
    <VirtualList
      data={orderedBuilds}
      keyExtractor={(build) => build.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
    />
  );
}

export function InlineBuildPicker({ selectedCount }) {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="section">
        {t('compare.picker.title')}
      </Text>
      <Text variant="explanation" color={colors.textSecondary}>
        {t(selectedCount === 0 ? 'compare.picker.chooseTwo' : 'compare.picker.chooseOneMore')}
      </Text>
    </View>
  );
  return <BuildList header={header} />;
}

export function BuildPickerSheet({ selectedCount, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('compare.picker.title')}
      subtitle={t('compare.picker.selectedCount', { selectedCount, limit: MAX_COMPARED_BUILD_COUNT })}
      hasOwnList
      footer={<Button title={t('common.done')} onPress={onClose} style={styles.doneButton} />}
      onClose={onClose}
    >
      <BuildList />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  doneButton: { flex: 1 },
});
