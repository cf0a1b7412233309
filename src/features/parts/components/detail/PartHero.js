import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import { PartIllustration } from '../../../../components/parts/illustrations/PartIllustration';
import { useIsNarrowLayout } from '../../../../components/ui/useIsNarrowLayout';
import { categoryColors } from '../../../../infrastructure/theme';

const ILLUSTRATION_WIDTH = 272;
const NARROW_ILLUSTRATION_WIDTH = 208;

export function PartHero({ part }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const width = useIsNarrowLayout() ? NARROW_ILLUSTRATION_WIDTH : ILLUSTRATION_WIDTH;
  const glowColor = categoryColors[part.category];

  return (
    <View style={styles.hero}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={glowColor} stopOpacity={0.24} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill={`url(#${gradientId})`} />
      </Svg>
      <PartIllustration part={part} width={width} accessibilityLabel={t('parts.detail.illustration')} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
});
