import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLineCaption } from './lineCaption';
import { OtherItemThumbnail } from './OtherItemThumbnail';
import { getPriceText } from './priceTexts';
import { getItemPriceJpy } from '../../../redux/builds/itemPrice';
import { getLineName } from '../../../redux/builds/lineIdentity';
import { colors, spacing } from '../../infrastructure/theme';
import { PartThumbnail } from '../parts/PartThumbnail';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

function PriceLabel({ priceJpy }) {
  const { t } = useTranslation();
  const textProps = priceJpy === null ? { variant: 'detail', color: colors.textMuted } : { weight: 'bold' };
  return <Text {...textProps}>{getPriceText(t, priceJpy)}</Text>;
}

/**
 * A button with the thumbnail, category, name and price of an item or an other item. `detail` and `children` follow the
 * name, and `spokenNotes` describe `children`.
 */
export function ItemSummary({ item, detail, spokenNotes = [], style, children, ...touchableProps }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const category = item.slot ?? item.uncheckedCategory;
  const categoryTitle = category && t(`common.categories.${category}`);
  const name = getLineName(item);
  const priceJpy = getItemPriceJpy(item);
  const spokenTexts = [category ? `${categoryTitle}: ${name}` : name, getPriceText(t, priceJpy), ...spokenNotes];

  return (
    <Touchable
      label={spokenTexts.join(t('common.listSeparator'))}
      accessibilityHint={detail}
      style={[styles.summary, style]}
      {...touchableProps}
    >
      {item.part ? <PartThumbnail part={item.part} size="small" /> : <OtherItemThumbnail otherItem={item} />}
      <View style={styles.texts}>
        {category && (
          <Text variant="caption" color={colors.textMuted}>
            {getLineCaption(t, item)}
          </Text>
        )}
        <Text weight="semibold" numberOfLines={3}>
          {name}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={colors.textSecondary}>
            {detail}
          </Text>
        )}
        {isNarrow && <PriceLabel priceJpy={priceJpy} />}
        {children}
      </View>
      {!isNarrow && <PriceLabel priceJpy={priceJpy} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: spacing.xxs },
});
