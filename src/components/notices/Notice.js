import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, getTint, radii, sizes, spacing } from '../../infrastructure/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const TONES = {
  quiet: { backgroundColor: colors.input, iconColor: colors.textMuted, textColor: colors.textSecondary },
  warning: { backgroundColor: getTint(colors.warn), iconColor: colors.warn, textColor: colors.text },
  error: { backgroundColor: getTint(colors.fail), iconColor: colors.fail, textColor: colors.text },
};

const ICON_SIZE = 18;
// A notice does not scroll, so larger text could cover a small screen.
const MAX_NOTICE_FONT_SCALE = 1.5;

/** A banner below the screen's header. A screen reader announces an error at once. */
export function Notice({ tone, icon, message, isRetrying = false, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const { backgroundColor, iconColor, textColor } = TONES[tone];

  useEffect(() => {
    if (tone === 'error') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      {isRetrying ? (
        <ActivityIndicator aria-hidden color={iconColor} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={iconColor} />
      )}
      <Text variant="detail" color={textColor} maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {onRetry && (
        <TextButton
          title={t('common.retry')}
          aria-busy={isRetrying}
          onPress={isRetrying ? undefined : onRetry}
          style={styles.retry}
        />
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('settings.notices.dismiss')}
          size={ICON_SIZE}
          color={colors.textSecondary}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  spinner: { width: ICON_SIZE },
  message: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
  // The message may extend into the empty part of the touch target.
  dismiss: { marginLeft: -spacing.sm },
  retry: { paddingHorizontal: spacing.md },
});
