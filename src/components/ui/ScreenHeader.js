import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../infrastructure/theme';

/** The header of a tab. `children` are its actions. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a pushed screen. `children` are its actions. */
export function StackHeader({ title, hasCloseIcon = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon={hasCloseIcon ? 'close' : 'chevron-left'}
        label={t(hasCloseIcon ? 'common.close' : 'common.back')}
        size={26}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title && (
          <Text role="heading" variant="section" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  stackHeader: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.xs },
});
