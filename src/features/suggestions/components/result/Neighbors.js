import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { formatYenDifference } from '../../../../infrastructure/formatters';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../../../infrastructure/theme';
import { getDifferenceTexts } from '../../texts/differences';

const ICONS = { cheaper: 'arrow-down', better: 'arrow-up' };

function Neighbor({ direction, suggestion, neighbor, workload, onChoose }) {
  const { t } = useTranslation();
  const title = t(`suggestions.neighbors.${direction}`);
  const priceText = formatYenDifference(neighbor.totalPriceJpy - suggestion.totalPriceJpy);
  const differenceTexts = getDifferenceTexts(t, suggestion, neighbor, workload);

  return (
    <Card style={styles.card}>
      <Touchable
        label={[title, priceText, ...differenceTexts].join(t('common.listSeparator'))}
        onPress={() => onChoose(neighbor)}
        style={styles.button}
      >
        <View style={styles.titleRow}>
          <Icon name={ICONS[direction]} size={14} color={colors.accent} />
          <Text variant="caption" weight="semibold" color={colors.accent} style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="price" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {priceText}
        </Text>
        {differenceTexts.map((text) => (
          <Text key={text} variant="caption" color={colors.textSecondary}>
            {text}
          </Text>
        ))}
      </Touchable>
    </Card>
  );
}

/** The next cheaper and the next better build. `result` is that of `findSuggestion`. */
export function Neighbors({ result: { suggestion, previousSuggestion, nextSuggestion }, workload, onChoose }) {
  const sharedProps = { suggestion, workload, onChoose };
  if (!previousSuggestion && !nextSuggestion) {
    return null;
  }

  return (
    <View style={styles.row}>
      {previousSuggestion && <Neighbor direction="cheaper" neighbor={previousSuggestion} {...sharedProps} />}
      {nextSuggestion && <Neighbor direction="better" neighbor={nextSuggestion} {...sharedProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1 },
  button: { flexGrow: 1, gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
