import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { spacing } from '../../../../infrastructure/theme';

/** The layout that a check and an advisory share: icon, title and result, then `children`. */
export function FindingRow({ ref, appearance, title, titleAccessory, resultText, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.row}>
      <Icon name={appearance.icon} size={22} color={appearance.color} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text role="heading" aria-label={`${title}: ${resultText}`} variant="name" style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
          <Text aria-hidden variant="detail" weight="semibold" color={appearance.color} style={styles.result}>
            {resultText}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, padding: 14 },
  content: { flex: 1, gap: spacing.sm },
  titleRow: { minHeight: 22, flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.xs },
  title: { flexShrink: 1 },
  result: { flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.xs },
});
