import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemPriceJpy, isOwned } from '../../../../redux/builds/itemPrice';
import { getPriceText } from '../../../components/builds/priceTexts';
import { Card, ListCard } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { categoryColors, colors, spacing } from '../../../infrastructure/theme';
import { getNameWithMaker, getOwnedSuffix, getQuantitySuffix, getUncheckedSuffix } from '../text/lineTexts';

function getDescription(t, line) {
  // An owned line says so in place of its price.
  const ownedSuffix = isOwned(line) ? '' : getOwnedSuffix(t, line);
  return getNameWithMaker(line) + getUncheckedSuffix(t, line) + getQuantitySuffix(line) + ownedSuffix;
}

function LinePrice({ line, variant }) {
  const { t } = useTranslation();
  const priceJpy = getItemPriceJpy(line);
  const text = isOwned(line) ? t('share.image.owned') : getPriceText(t, priceJpy);

  return priceJpy > 0 ? (
    <Text variant={variant} weight="bold">
      {text}
    </Text>
  ) : (
    <Text variant="caption" color={colors.textSecondary}>
      {text}
    </Text>
  );
}

export function PartTable({ items }) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {items.map((item, index) => (
        <View key={index} style={styles.partRow}>
          <Text variant="caption" weight="semibold" color={categoryColors[item.slot]} style={styles.category}>
            {t(`common.shortCategories.${item.slot}`)}
          </Text>
          <Text variant="label" style={styles.description}>
            {getDescription(t, item)}
          </Text>
          <LinePrice line={item} variant="body" />
        </View>
      ))}
    </ListCard>
  );
}

/** Has two columns, so that a long list keeps the image short enough for a timeline. */
export function OtherItemGrid({ otherItems }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.grid}>
      {otherItems.map((otherItem) => (
        <View key={otherItem.id} style={styles.gridCell}>
          <Text variant="detail" color={colors.textSecondary} style={styles.description}>
            {getDescription(t, otherItem)}
          </Text>
          <LinePrice line={otherItem} variant="detail" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  partRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
  category: { width: 74 },
  description: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6 },
  gridCell: { width: '50%', flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md, paddingVertical: 3 },
});
