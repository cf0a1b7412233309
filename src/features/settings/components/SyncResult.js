import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RESULT_APPEARANCE } from '../../../components/compatibility/resultAppearance';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';

function getResultText(t, { status, failureKind, changedPartCount }) {
  if (status === 'failed') {
    return t(`settings.catalog.failures.${failureKind}`);
  }
  return changedPartCount > 0
    ? t('settings.catalog.updated', { count: changedPartCount })
    : t('settings.catalog.upToDate');
}

/** The outcome of a finished `sync`. */
export function SyncResult({ sync }) {
  const { t } = useTranslation();
  const text = getResultText(t, sync);
  const { icon, color } = RESULT_APPEARANCE[sync.status === 'failed' ? 'warn' : 'pass'];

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
