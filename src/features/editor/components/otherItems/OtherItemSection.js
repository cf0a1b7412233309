import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OtherItemRow } from './OtherItemRow';
import { PresetChips } from './PresetChips';
import { MAX_OTHER_ITEM_COUNT } from '../../../../../redux/builds/limits';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { TextButton } from '../../../../components/ui/TextButton';
import { spacing } from '../../../../infrastructure/theme';

export function OtherItemSection({ items, otherItems, itemActions, onOpenOverlay }) {
  const { t } = useTranslation();
  const isFull = otherItems.length >= MAX_OTHER_ITEM_COUNT;

  const addButton = (
    <TextButton
      icon="plus"
      title={t('editor.otherItems.add')}
      label={t('editor.otherItems.addTitle')}
      onPress={() => onOpenOverlay({ type: 'otherItem' })}
    />
  );

  return (
    <>
      <SectionHeader
        title={t('editor.otherItems.title')}
        caption={isFull && t('editor.otherItems.limit', { limit: MAX_OTHER_ITEM_COUNT })}
        action={!isFull && addButton}
      />
      {otherItems.length > 0 && (
        <ListCard style={styles.list}>
          {otherItems.map((otherItem) => (
            <OtherItemRow
              key={otherItem.id}
              otherItem={otherItem}
              items={items}
              itemActions={itemActions}
              onOpenOverlay={onOpenOverlay}
            />
          ))}
        </ListCard>
      )}
      {!isFull && <PresetChips otherItems={otherItems} onAdd={itemActions.addOtherItem} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: spacing.sm },
});
