import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../../components/ui/Text';
import { useAnnouncement } from '../../../../components/ui/useAnnouncement';
import { colors } from '../../../../infrastructure/theme';

export function ResultCount({ listing: { parts, isLoading }, caption }) {
  const { t } = useTranslation();
  const countText = isLoading ? t('parts.list.loading') : t('parts.list.count', { count: parts.length });
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && !isLoading ? countText : null);

  return (
    <Text variant="caption" color={colors.textMuted} numberOfLines={2} style={styles.text}>
      {caption ? `${countText} · ${caption}` : countText}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 56 },
});
