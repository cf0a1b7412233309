import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../../../../components/ui/RichText';
import { Text } from '../../../../components/ui/Text';
import { colors, radii, spacing } from '../../../../infrastructure/theme';
import { getGainText } from '../../texts/differences';

const MAX_INDEX = 100;

/** The gain of one index in words, and on a bar: the current index, and what the upgrade adds. */
export function GainBar({ change }) {
  const { t } = useTranslation();
  const { fromIndex, toIndex } = change;
  const currentIndex = fromIndex ?? 0;

  return (
    <View accessible style={styles.gain}>
      <RichText variant="body">{getGainText(t, change)}</RichText>
      <View style={styles.barRow}>
        <View style={styles.track}>
          <View style={{ flex: currentIndex, backgroundColor: colors.outline }} />
          <View style={{ flex: toIndex - currentIndex, backgroundColor: colors.accent }} />
          <View style={{ flex: Math.max(MAX_INDEX - toIndex, 0) }} />
        </View>
        <Text variant="caption" color={colors.textMuted} style={styles.indexes}>
          {fromIndex === null ? toIndex : `${fromIndex} → ${toIndex}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gain: { gap: spacing.xxs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    flex: 1,
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  indexes: { minWidth: 52, textAlign: 'right' },
});
