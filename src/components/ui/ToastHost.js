import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { colors, radii, spacing } from '../../infrastructure/theme';

// These clear a screen's header, and the tab bar or a screen's footer.
const TOP_OFFSET = 56;
const BOTTOM_OFFSET = 84;

const ICONS = {
  success: { name: 'check-circle', color: colors.pass },
  info: { name: 'information', color: colors.accent },
  error: { name: 'alert-circle', color: colors.fail },
};

function renderToast({ type, text1, text2, props: { action }, isVisible, hide }) {
  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon {...ICONS[type]} />
      <View style={styles.texts}>
        <Text variant="label">{text1}</Text>
        {text2 && (
          <Text variant="detail" color={colors.textSecondary}>
            {text2}
          </Text>
        )}
      </View>
      {/* The toast's swipe would otherwise take over a tap that drifts by 2 pt. */}
      {action && <TextButton title={action.title} cancelable={false} onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} bottomOffset={insets.bottom + BOTTOM_OFFSET} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlSelected,
    backgroundColor: colors.control,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: 14 },
});
