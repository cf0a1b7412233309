import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasReferencePrice } from '../../../../../redux/builds/itemPrice';
import { getKeySpecText } from '../../../../components/parts/keySpec';
import { PartThumbnail } from '../../../../components/parts/PartThumbnail';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { useIsNarrowLayout } from '../../../../components/ui/useIsNarrowLayout';
import { formatYen } from '../../../../infrastructure/formatters';
import { categoryColors, colors, spacing } from '../../../../infrastructure/theme';
import { getSortScore } from '../../listing/sortTable';

function InlineFigures({ keySpec, price, priceNote, badges }) {
  return (
    <>
      <View style={styles.line}>
        {keySpec}
        <View style={styles.trailing}>{price}</View>
      </View>
      <View style={styles.notes}>
        {priceNote}
        {badges}
      </View>
    </>
  );
}

function StackedFigures({ keySpec, price, priceNote, badges }) {
  return (
    <>
      {keySpec}
      <View style={styles.line}>
        {price}
        {priceNote}
      </View>
      {badges}
    </>
  );
}

/** `badges` and `priceNote` are optional elements. `action` is a button at the end of the row. */
export const PartRow = memo(function PartRow({ part, sortName, badges, priceNote, action, onPress }) {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const score = getSortScore(part, sortName);
  const figures = {
    keySpec: (
      <Text variant="detail" color={colors.textMuted}>
        {getKeySpecText(t, part)}
      </Text>
    ),
    price: hasReferencePrice(part) ? (
      <Text variant="price">{formatYen(part.priceJpy)}</Text>
    ) : (
      <Text variant="detail" color={colors.textMuted}>
        {t('common.price.unknown')}
      </Text>
    ),
    priceNote,
    badges: badges && <View style={styles.badges}>{badges}</View>,
  };

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress(part)} style={styles.details}>
        <PartThumbnail part={part} size={isNarrowLayout ? 'small' : 'medium'} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="caption" color={colors.textMuted}>
              {part.maker}
            </Text>
            {score !== null && (
              <Text variant="caption" weight="semibold" color={categoryColors[part.category]} style={styles.trailing}>
                {t('parts.list.score', { score })}
              </Text>
            )}
          </View>
          <Text variant="name" numberOfLines={isNarrowLayout ? 3 : 2}>
            {part.name}
          </Text>
          {isNarrowLayout && action ? <StackedFigures {...figures} /> : <InlineFigures {...figures} />}
        </View>
      </Touchable>
      {action}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  trailing: { marginLeft: 'auto' },
  notes: { flexDirection: 'row-reverse', flexWrap: 'wrap', columnGap: spacing.sm },
  badges: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
