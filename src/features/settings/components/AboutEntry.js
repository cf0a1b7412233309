import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { RichText } from '../../../components/ui/RichText';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';

export function AboutEntry({ icon, title, text }) {
  return (
    <View accessible style={styles.entry}>
      <View style={styles.header}>
        {icon && <Icon name={icon} size={18} color={colors.accent} />}
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
      </View>
      <RichText>{text}</RichText>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 6, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
