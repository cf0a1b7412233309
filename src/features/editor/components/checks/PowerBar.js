import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/ui/Text';
import { categoryColors, colors, radii, spacing } from '../../../../infrastructure/theme';

/** The estimate against the PSU's wattage. A marker shows where the wattage ends when the estimate exceeds it. */
export function PowerBar({ power, estimatedPowerW, wattage }) {
  const { t } = useTranslation();
  const isOverloaded = estimatedPowerW > wattage;
  const toPercent = (powerW) => `${(100 * powerW) / Math.max(wattage, estimatedPowerW)}%`;
  const segments = [
    { title: t('common.shortCategories.cpu'), powerW: power.cpuW, backgroundColor: categoryColors.cpu },
    { title: t('common.shortCategories.gpu'), powerW: power.gpuW, backgroundColor: categoryColors.gpu },
    { title: t('checks.power.other'), powerW: power.otherW, backgroundColor: categoryColors.case },
  ].filter(({ powerW }) => powerW > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={t('checks.power.summary', { ...power, estimatedPowerW, wattage })}
      style={styles.chart}
    >
      <View>
        <View style={styles.track}>
          {segments.map(({ title, powerW, backgroundColor }) => (
            <View key={title} style={[styles.segment, { width: toPercent(powerW), backgroundColor }]} />
          ))}
        </View>
        {isOverloaded && <View style={[styles.wattageMarker, { left: toPercent(wattage) }]} />}
      </View>
      <View style={styles.legend}>
        {segments.map(({ title, powerW, backgroundColor }) => (
          <View key={title} style={styles.legendEntry}>
            <View style={[styles.legendDot, { backgroundColor }]} />
            <Text variant="caption" color={colors.textMuted}>{`${title} ${powerW}`}</Text>
          </View>
        ))}
        <Text
          variant="caption"
          color={isOverloaded ? colors.fail : colors.textMuted}
          style={styles.wattage}
        >{`${wattage} W`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, marginTop: spacing.xxs },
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
  wattage: { marginLeft: 'auto' },
});
