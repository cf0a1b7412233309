import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasReferencePrice } from '../../../../../redux/builds/itemPrice';
import { getPriceText } from '../../../../components/builds/priceTexts';
import { Badge } from '../../../../components/ui/Badge';
import { Text } from '../../../../components/ui/Text';
import { formatDate } from '../../../../infrastructure/formatters';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../../../infrastructure/theme';

function getPriceNoticeKey({ part, isCustom, isDiscontinued }) {
  if (isCustom) {
    return 'parts.detail.customPriceNotice';
  }
  if (!hasReferencePrice(part)) {
    return 'parts.detail.noPriceNotice';
  }
  return isDiscontinued ? 'parts.detail.discontinuedPriceNotice' : 'parts.detail.priceNotice';
}

export function PartSummary({ part, isCustom, isDiscontinued }) {
  const { t, i18n } = useTranslation();
  const isPriced = hasReferencePrice(part);

  return (
    <View style={styles.summary}>
      <View style={styles.makerRow}>
        <Text variant="explanation" color={colors.textMuted}>
          {[part.maker, t(`common.categories.${part.category}`)].filter(Boolean).join(' · ')}
        </Text>
        {isCustom && <Badge isSmall text={t('parts.detail.custom')} icon="pencil" color={colors.accent} />}
        {isDiscontinued && (
          <Badge isSmall text={t('parts.detail.discontinued')} icon="archive-outline" color={colors.warn} />
        )}
      </View>
      <Text role="heading" variant="sheetTitle" selectable>
        {part.name}
      </Text>
      <View style={styles.priceRow}>
        <Text
          variant={isPriced ? 'total' : 'figure'}
          color={isPriced ? colors.text : colors.textSecondary}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {getPriceText(t, part.priceJpy)}
        </Text>
        {part.priceDate && (
          <Text variant="caption" color={colors.textMuted}>
            {t('parts.detail.priceDate', { date: formatDate(part.priceDate, i18n.language) })}
          </Text>
        )}
      </View>
      <Text variant="caption" color={colors.textMuted}>
        {t(getPriceNoticeKey({ part, isCustom, isDiscontinued }))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  makerRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
