import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BUILD_SORT_ORDERS } from '../../../../redux/settings/settingsSlice';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { TextButton } from '../../../components/ui/TextButton';
import { spacing } from '../../../infrastructure/theme';

export function BuildListToolbar({ sortOrder, onChangeSortOrder, onSuggest, onPaste }) {
  const { t } = useTranslation();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortTitle = t(`builds.sort.${sortOrder}`);

  return (
    <View style={styles.toolbar}>
      <TextButton icon="auto-fix" title={t('builds.suggestShort')} label={t('builds.suggest')} onPress={onSuggest} />
      <TextButton icon="content-paste" title={t('builds.pasteShort')} label={t('builds.paste')} onPress={onPaste} />
      <TextButton
        icon="swap-vertical"
        title={sortTitle}
        label={`${t('builds.sort.title')}: ${sortTitle}`}
        onPress={() => setIsSortSheetOpen(true)}
        style={styles.sortButton}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('builds.sort.title')}
          options={BUILD_SORT_ORDERS.map((value) => ({ value, title: t(`builds.sort.${value}`) }))}
          value={sortOrder}
          onChange={onChangeSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingHorizontal: spacing.lg },
  sortButton: { marginLeft: 'auto' },
});
