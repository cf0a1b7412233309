import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { RichText } from '../../../components/ui/RichText';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../infrastructure/theme';

export function NoteRow({ note: { icon, color, title, text } }) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        {title && <Text variant="label">{title}</Text>}
        <RichText>{text}</RichText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
