import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/ui/Card';
import { Text } from '../../../../components/ui/Text';
import { categoryColors, colors, radii, spacing } from '../../../../infrastructure/theme';

export function PerformanceCard({ part: { category, perfScore } }) {
  const { t } = useTranslation();

  return (
    <Card isPadded accessible aria-label={t('parts.detail.performanceSummary', { perfScore })}>
      <View style={styles.titleRow}>
        <Text variant="label">{t('parts.detail.performance')}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {t('parts.detail.relativeEstimate')}
        </Text>
      </View>
      <View style={styles.scoreRow}>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${perfScore}%`, backgroundColor: categoryColors[category] }]} />
        </View>
        <Text variant="figure">
          {perfScore}
          <Text variant="caption" color={colors.textMuted}>
            {' / 100'}
          </Text>
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.control },
  bar: { height: 8, borderRadius: radii.pill },
});
