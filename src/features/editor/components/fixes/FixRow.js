import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '../../../../components/parts/PartThumbnail';
import { Button } from '../../../../components/ui/Button';
import { Text } from '../../../../components/ui/Text';
import { useIsNarrowLayout } from '../../../../components/ui/useIsNarrowLayout';
import { formatYenDifference } from '../../../../infrastructure/formatters';
import { colors, spacing } from '../../../../infrastructure/theme';

export function FixRow({ part, detail, warning, priceDifferenceJpy, actionTitle, onApply }) {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      {!isNarrow && <PartThumbnail part={part} size="small" />}
      <View accessible style={styles.texts}>
        {part.maker && (
          <Text variant="caption" color={colors.textMuted}>
            {part.maker}
          </Text>
        )}
        <Text weight="semibold" numberOfLines={3}>
          {part.name}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {detail}
        </Text>
        <Text variant="label" color={priceDifferenceJpy < 0 ? colors.pass : colors.text}>
          {formatYenDifference(priceDifferenceJpy)}
        </Text>
        {warning && (
          <Text variant="caption" color={colors.warn}>
            {warning}
          </Text>
        )}
      </View>
      <Button isCompact variant="tinted" title={actionTitle} label={`${actionTitle}: ${part.name}`} onPress={onApply} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  texts: { flex: 1, gap: 1 },
});
