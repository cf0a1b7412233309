import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionSheet } from '../../../../components/ui/OptionSheet';
import { TextButton } from '../../../../components/ui/TextButton';
import { getSortNames } from '../../listing/sortTable';

export function SortButton({ category, sortName, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortTitle = t(`parts.sort.orders.${sortName}`);

  return (
    <>
      <TextButton
        icon="swap-vertical"
        title={sortTitle}
        label={t('parts.sort.button', { sortTitle })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('parts.sort.title')}
          options={getSortNames(category).map((value) => ({ value, title: t(`parts.sort.orders.${value}`) }))}
          value={sortName}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
