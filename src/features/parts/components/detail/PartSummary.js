import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getUnitPriceJpy, hasReferencePrice } from '../../../../../redux/builds/itemPrice';
import { Badge } from '../../../../components/ui/Badge';
import { Text } from '../../../../components/ui/Text';
import { formatDate, formatYen } from '../../../../infrastructure/formatters';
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

function Price({ priceJpy }) {
  const { t } = useTranslation();

  if (priceJpy > 0) {
    return (
      <Text variant="total" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatYen(priceJpy)}
      </Text>
    );
  }
  return (
    <Text variant="figure" color={colors.textSecondary}>
      {t(priceJpy === 0 ? 'parts.detail.owned' : 'common.price.unknown')}
    </Text>
  );
}

/** `item` is the part's item, if the detail was opened from a build. */
export function PartSummary({ part, item }) {
  const { t, i18n } = useTranslation();
  const { isCustom, isDiscontinued } = item ?? {};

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
        <Price priceJpy={isCustom ? getUnitPriceJpy(item) : part.priceJpy} />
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
