import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useDragToClose } from './useDragToClose';
import { colors, MOTION_DURATION_MS, radii, spacing } from '../../infrastructure/theme';

const ENTERING_ANIMATION = SlideInDown.duration(MOTION_DURATION_MS);
const EXITING_ANIMATION = SlideOutDown.duration(MOTION_DURATION_MS);

/**
 * A bottom sheet that is open while it is mounted.
 * With `hasOwnList` it takes its full height and leaves scrolling and margins to `children`.
 */
export function Sheet({ title, subtitle, footer, hasOwnList = false, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  const heightStyle = hasOwnList ? styles.fullHeight : styles.contentHeight;

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
        <Backdrop onPress={onClose} />
        <Animated.View entering={ENTERING_ANIMATION} exiting={EXITING_ANIMATION} style={heightStyle}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, heightStyle, { paddingBottom: Math.max(insets.bottom, spacing.sm) }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text role="heading" variant="sheetTitle" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                {subtitle && (
                  <Text variant="explanation" color={colors.textSecondary}>
                    {subtitle}
                  </Text>
                )}
              </View>
            </GestureDetector>
            <IconButton
              icon="close"
              label={t('common.close')}
              color={colors.textMuted}
              onPress={onClose}
              style={styles.closeButton}
            />
            {hasOwnList ? (
              <View style={styles.fullHeight}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.bar,
    boxShadow: `0 -1px 0 ${colors.borderStrong}`,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  title: { marginRight: spacing.xxl },
  closeButton: { position: 'absolute', top: 18, right: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
