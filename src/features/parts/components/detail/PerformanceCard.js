import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGpuUseCase } from '../../../../../redux/catalog/derivedSpecs';
import { Badge } from '../../../../components/ui/Badge';
import { Card } from '../../../../components/ui/Card';
import { Text } from '../../../../components/ui/Text';
import { categoryColors, colors, radii, spacing } from '../../../../infrastructure/theme';

function getKnownScores({ category, perfScore, specs }) {
  const scores = [
    { name: 'gaming', score: perfScore },
    { name: 'multiCore', score: category === 'cpu' ? specs.multiCoreScore : null },
  ];
  return scores.filter(({ score }) => Number.isFinite(score));
}

function ScoreBar({ label, score, color }) {
  const { t } = useTranslation();

  return (
    <View accessible aria-label={t('parts.detail.scoreSummary', { label, score })} style={styles.score}>
      <View style={styles.row}>
        <Text variant="explanation" color={colors.textSecondary}>
          {label}
        </Text>
        <Text variant="figure">
          {score}
          <Text variant="caption" color={colors.textMuted}>
            {' / 100'}
          </Text>
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${score}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

export function PerformanceCard({ part }) {
  const { t } = useTranslation();
  const scores = getKnownScores(part);
  const useCase = part.category === 'gpu' ? getGpuUseCase(part) : null;
  const color = categoryColors[part.category];

  if (scores.length === 0) {
    return null;
  }
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.row}>
        <Text variant="label">{t('parts.detail.performance')}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {t('parts.detail.relativeEstimate')}
        </Text>
      </View>
      {scores.map(({ name, score }) => (
        <ScoreBar key={name} label={t(`parts.detail.scores.${name}`)} score={score} color={color} />
      ))}
      {useCase && (
        <Badge
          icon="monitor"
          text={t('parts.detail.useCase', { useCase: t(`specs.gpuUseCases.${useCase}`) })}
          color={color}
          style={styles.useCase}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  score: { gap: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.control },
  bar: { height: 8, borderRadius: radii.pill },
  useCase: { marginTop: spacing.xs },
});
