import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, sizes, spacing } from '../../../infrastructure/theme';

const TRACK_COLORS = { false: colors.outline, true: colors.accent };

/** The label and the switch form one touch target, because the switch alone is under 44 pt high. */
export function DifferencesSwitch({ isOn, onChange }) {
  const { t } = useTranslation();
  const label = t('compare.parts.differencesOnly');

  return (
    <Touchable role="switch" label={label} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Text variant="explanation" color={colors.textSecondary}>
        {label}
      </Text>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} color={colors.text} thumbColor={colors.text} trackColor={TRACK_COLORS} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  indicator: { pointerEvents: 'none' },
});
