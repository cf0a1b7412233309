import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { colors, radii, spacing } from '../../infrastructure/theme';

/**
 * A dialog that is open while it is mounted. Without `onConfirm` it has only a Close button.
 * A tap on the backdrop does not close it, since it may hold typed text.
 */
export function Dialog({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const defaultCancelTitle = t(onConfirm ? 'common.cancel' : 'common.close');

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
        <Backdrop onPress={Keyboard.dismiss} />
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="figure">
              {title}
            </Text>
            {message && <Text color={colors.textSecondary}>{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              title={cancelTitle ?? defaultCancelTitle}
              onPress={onClose}
              style={styles.action}
            />
            {onConfirm && (
              <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                title={confirmTitle}
                onPress={onConfirm}
                style={styles.action}
              />
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 350,
    marginVertical: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: 20 },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
  action: { flex: 1 },
});
