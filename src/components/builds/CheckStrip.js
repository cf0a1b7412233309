import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { CHECK_NAMES } from '../../../redux/compatibility/checks/checkNames';
import { colors, MAX_COMPACT_FONT_SCALE, MOTION_DURATION_MS, spacing } from '../../infrastructure/theme';
import { RESULT_APPEARANCE } from '../compatibility/resultAppearance';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const RESULT_CHANGE_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS);

const CheckIndicator = memo(function CheckIndicator({ checkName, result, onPress }) {
  const { t } = useTranslation();
  const { icon, color } = RESULT_APPEARANCE[result];
  const label = `${t(`compatibility.checks.${checkName}.title`)}: ${t(`compatibility.results.${result}`)}`;
  const content = (
    <>
      <Animated.View key={result} entering={RESULT_CHANGE_ANIMATION}>
        <Icon name={icon} color={color} />
      </Animated.View>
      <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(`compatibility.checks.${checkName}.shortTitle`)}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={() => onPress(checkName)} style={styles.indicator}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.indicator}>
      {content}
    </View>
  );
});

export function CheckStrip({ checks, onPressCheck }) {
  return (
    <LayoutAnimationConfig skipEntering>
      <View style={styles.strip}>
        {CHECK_NAMES.map((checkName) => (
          <CheckIndicator
            key={checkName}
            checkName={checkName}
            result={checks[checkName].result}
            onPress={onPressCheck}
          />
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  indicator: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: 10 },
});
