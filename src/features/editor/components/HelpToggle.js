import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { colors, radii, spacing } from '../../../infrastructure/theme';

export function HelpToggle({ topic, isExpanded, onChange, style }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={isExpanded ? 'help-circle' : 'help-circle-outline'}
      label={t('editor.help', { topic })}
      aria-expanded={isExpanded}
      size={18}
      color={isExpanded ? colors.accent : colors.textMuted}
      onPress={() => onChange(!isExpanded)}
      style={style}
    />
  );
}

export function HelpText({ style, children }) {
  return (
    <View style={[styles.helpText, style]}>
      <Text variant="explanation" color={colors.textSecondary}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  helpText: { padding: spacing.md, borderRadius: radii.thumbnail, backgroundColor: colors.input },
});
