import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RESULT_APPEARANCE } from '../../../components/compatibility/resultAppearance';
import { getSyncResultText } from '../../../components/notices/syncResultText';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';

/** The outcome of a finished `sync`. */
export function SyncResult({ sync }) {
  const { t } = useTranslation();
  const text = getSyncResultText(t, sync);
  const isUpToDate = sync.status === 'succeeded' && sync.skippedPartCount === 0;
  const { icon, color } = RESULT_APPEARANCE[isUpToDate ? 'pass' : 'warn'];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={styles.result}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="explanation" color={colors.textSecondary} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
