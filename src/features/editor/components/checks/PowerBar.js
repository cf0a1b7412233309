import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/ui/Text';
import { categoryColors, colors, radii, spacing } from '../../../../infrastructure/theme';

const PEAK_OPACITY = 0.45;

/**
 * The estimate against the PSU's wattage. A fainter segment extends it to the CPU's peak, and a marker shows where the
 * wattage ends when either exceeds it.
 */
export function PowerBar({ power, estimatedPowerW, wattage }) {
  const { t } = useTranslation();
  const peakPowerW = power.peakPowerW > estimatedPowerW ? power.peakPowerW : null;
  const maxPowerW = Math.max(wattage, peakPowerW ?? estimatedPowerW);
  const isOverloaded = estimatedPowerW > wattage;
  const toPercent = (powerW) => `${(100 * powerW) / maxPowerW}%`;
  const segments = [
    {
      label: `${t('common.shortCategories.cpu')} ${power.cpuW}`,
      powerW: power.cpuW,
      backgroundColor: categoryColors.cpu,
    },
    {
      label: `${t('common.shortCategories.gpu')} ${power.gpuW}`,
      powerW: power.gpuW,
      backgroundColor: categoryColors.gpu,
    },
    { label: `${t('checks.power.other')} ${power.otherW}`, powerW: power.otherW, backgroundColor: categoryColors.case },
    {
      label: t('checks.power.peak', { peakPowerW }),
      powerW: peakPowerW ? peakPowerW - estimatedPowerW : 0,
      backgroundColor: categoryColors.cpu,
      opacity: PEAK_OPACITY,
    },
  ].filter(({ powerW }) => powerW > 0);
  const summaries = [
    t('checks.power.summary', { ...power, estimatedPowerW, wattage }),
    peakPowerW && t('checks.power.peakSummary', { peakPowerW }),
  ];

  return (
    <View accessible role="img" aria-label={summaries.filter(Boolean).join(' ')} style={styles.chart}>
      <View style={styles.barRow}>
        <View style={styles.bar}>
          <View style={styles.track}>
            {segments.map(({ label, powerW, ...colorStyle }) => (
              <View key={label} style={[styles.segment, { width: toPercent(powerW) }, colorStyle]} />
            ))}
          </View>
          {maxPowerW > wattage && <View style={[styles.wattageMarker, { left: toPercent(wattage) }]} />}
        </View>
        <Text variant="caption" color={isOverloaded ? colors.fail : colors.textMuted}>{`${wattage} W`}</Text>
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, backgroundColor, opacity }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={[styles.legendDot, { backgroundColor, opacity }]} />
            <Text variant="caption" color={colors.textMuted}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xxs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  segment: { borderRightWidth: 2, borderRightColor: colors.card },
  wattageMarker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 5,
    marginLeft: -2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.fail,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendDot: { width: 7, height: 7, borderRadius: radii.pill },
});
