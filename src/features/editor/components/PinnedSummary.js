import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { StatusBadge } from '../../../components/builds/StatusBadge';
import { UnpricedNote } from '../../../components/builds/UnpricedNote';
import { Text } from '../../../components/ui/Text';
import { formatYen } from '../../../infrastructure/formatters';
import { colors, MAX_COMPACT_FONT_SCALE, MOTION_DURATION_MS, sizes, spacing } from '../../../infrastructure/theme';

const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(MOTION_DURATION_MS);

/** The total and the verdict, above the scrolled editor. */
export function PinnedSummary({ evaluation }) {
  return (
    <Animated.View accessible entering={ENTERING_ANIMATION} exiting={EXITING_ANIMATION} style={styles.bar}>
      <View>
        <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatYen(evaluation.totalPriceJpy)}
        </Text>
        <UnpricedNote totals={evaluation} />
      </View>
      <StatusBadge evaluation={evaluation} style={styles.status} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  status: { flexShrink: 1, alignSelf: 'center' },
});
