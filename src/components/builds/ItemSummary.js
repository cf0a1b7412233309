import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemPriceJpy } from '../../../redux/builds/itemPrice';
import { formatYen } from '../../infrastructure/formatters';
import { colors, spacing } from '../../infrastructure/theme';
import { PartThumbnail } from '../parts/PartThumbnail';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

/** A button with an item's thumbnail, slot, name and price. `children` follow the name; `spokenNotes` describe them. */
export function ItemSummary({ item, spokenNotes = [], onPress, style, children }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const slotTitle = t(`common.categories.${item.slot}`);
  const priceText = formatYen(getItemPriceJpy(item));
  const label = [`${slotTitle}: ${item.part.name}`, priceText, ...spokenNotes].join(t('common.listSeparator'));
  const price = <Text weight="bold">{priceText}</Text>;

  return (
    <Touchable label={label} onPress={onPress} style={[styles.summary, style]}>
      <PartThumbnail part={item.part} size="small" />
      <View style={styles.texts}>
        <Text variant="caption" color={colors.textMuted}>
          {[slotTitle, item.part.maker].filter(Boolean).join(' · ')}
        </Text>
        <Text weight="semibold" numberOfLines={3}>
          {item.part.name}
        </Text>
        {isNarrow && price}
        {children}
      </View>
      {!isNarrow && price}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: spacing.xxs },
});
