import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { ImageSummary } from './ImageSummary';
import { ImageTables } from './ImageTables';
import { Logo } from '../../../components/ui/Logo';
import { Text } from '../../../components/ui/Text';
import { FontScalingContext } from '../../../contexts/FontScalingContext';
import { colors, spacing } from '../../../infrastructure/theme';

// A build of eight parts is then within 3:4, which X shows uncropped.
export const IMAGE_WIDTH = 500;

const PADDING = 20;
const GLOW = { cx: 130, cy: 140, r: 320 };
const GLOW_SIZE = { width: IMAGE_WIDTH, height: GLOW.cy + GLOW.r };

function Glow() {
  return (
    <Svg aria-hidden {...GLOW_SIZE} style={styles.glow}>
      <Defs>
        <RadialGradient id="imageGlow" {...GLOW} gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect {...GLOW_SIZE} fill="url(#imageGlow)" />
    </Svg>
  );
}

/** The view that is shared as a PNG. Its layout depends on neither the screen's width nor the font scale. */
export function BuildImage({ ref, build }) {
  return (
    <FontScalingContext value={false}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <Glow />
        <Text variant="sheetTitle">{build.name}</Text>
        <ImageSummary build={build} width={IMAGE_WIDTH - 2 * PADDING} />
        <ImageTables items={build.items} otherItems={build.otherItems} />
        <View style={styles.footer}>
          <Logo size={22} />
          <Text variant="label" color={colors.textSecondary}>
            Kumiki
          </Text>
        </View>
      </View>
    </FontScalingContext>
  );
}

const styles = StyleSheet.create({
  image: {
    width: IMAGE_WIDTH,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: PADDING,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  glow: { position: 'absolute', top: 0, left: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
});
