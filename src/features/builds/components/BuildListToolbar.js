import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '../../../components/ui/OptionSheet';
import { TextButton } from '../../../components/ui/TextButton';
import { spacing } from '../../../infrastructure/theme';
import { SORT_ORDERS } from '../sortBuilds';

export function BuildListToolbar({ sortOrder, onChangeSortOrder, onSuggest }) {
  const { t } = useTranslation();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortTitle = t(`builds.sort.${sortOrder}`);

  return (
    <View style={styles.toolbar}>
      <TextButton icon="auto-fix" title={t('builds.suggest')} onPress={onSuggest} style={styles.suggestButton} />
      <TextButton
        icon="swap-vertical"
        title={sortTitle}
        label={`${t('builds.sort.title')}: ${sortTitle}`}
        onPress={() => setIsSortSheetOpen(true)}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('builds.sort.title')}
          options={SORT_ORDERS.map((value) => ({ value, title: t(`builds.sort.${value}`) }))}
          value={sortOrder}
          onChange={onChangeSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md, paddingHorizontal: spacing.lg },
  suggestButton: { flexShrink: 1 },
});
