import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemPriceJpy, isOwned } from '../../../../redux/builds/itemPrice';
import { getOwnedContext } from '../../../components/builds/ownedContext';
import { getPriceText } from '../../../components/builds/priceTexts';
import { Card, ListCard } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { categoryColors, colors, spacing } from '../../../infrastructure/theme';
import { getLabel, getNameWithMaker, getOwnedSuffix, getQuantitySuffix, getUncheckedSuffix } from '../text/lineTexts';

// More other items than this get two columns, which keeps the image short enough for a timeline.
const MAX_OTHER_ITEM_ROW_COUNT = 3;
const NO_BREAK_SPACE = '\u00a0';

function getDescription(t, line) {
  // An owned line says so in place of its price.
  const ownedSuffix = isOwned(line) ? '' : getOwnedSuffix(t, line);
  const quantitySuffix = getQuantitySuffix(line).replace(' ', NO_BREAK_SPACE);
  return getNameWithMaker(line) + getUncheckedSuffix(t, line) + quantitySuffix + ownedSuffix;
}

function LinePrice({ line, variant }) {
  const { t } = useTranslation();
  const priceJpy = getItemPriceJpy(line);
  const text = isOwned(line)
    ? t('share.image.owned', { context: getOwnedContext(t, line) })
    : getPriceText(t, priceJpy);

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

function LineTable({ lines }) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {lines.map((line, index) => (
        <View key={index} style={styles.row}>
          <Text
            variant="caption"
            weight="semibold"
            color={categoryColors[line.slot] ?? colors.textMuted}
            style={styles.category}
          >
            {getLabel(t, line)}
          </Text>
          <Text variant="label" style={styles.description}>
            {getDescription(t, line)}
          </Text>
          <LinePrice line={line} variant="body" />
        </View>
      ))}
    </ListCard>
  );
}

function OtherItemGrid({ otherItems }) {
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

export function ImageTables({ items, otherItems }) {
  if (otherItems.length <= MAX_OTHER_ITEM_ROW_COUNT) {
    return <LineTable lines={[...items, ...otherItems]} />;
  }
  return (
    <>
      <LineTable lines={items} />
      <OtherItemGrid otherItems={otherItems} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
  category: { width: 76 },
  description: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6 },
  gridCell: { width: '50%', flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md, paddingVertical: 3 },
});
