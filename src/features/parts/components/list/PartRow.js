import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getKeySpecText } from '../../../../components/parts/keySpec';
import { PartThumbnail } from '../../../../components/parts/PartThumbnail';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { useIsNarrowLayout } from '../../../../components/ui/useIsNarrowLayout';
import { formatYen } from '../../../../infrastructure/formatters';
import { colors, spacing } from '../../../../infrastructure/theme';

/** `badges` and `priceNote` go below the key spec and the price. `action` is a button at the end of the row. */
export const PartRow = memo(function PartRow({ part, badges, priceNote, action, onPress }) {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress(part)} style={styles.details}>
        <PartThumbnail part={part} size={isNarrowLayout ? 'small' : 'medium'} />
        <View style={styles.texts}>
          <Text variant="caption" color={colors.textMuted}>
            {part.maker}
          </Text>
          <Text variant="name" numberOfLines={isNarrowLayout ? 3 : 2}>
            {part.name}
          </Text>
          <View style={styles.line}>
            <Text variant="detail" color={colors.textMuted}>
              {getKeySpecText(t, part)}
            </Text>
            <Text variant="price" style={styles.price}>
              {formatYen(part.priceJpy)}
            </Text>
          </View>
          {(badges || priceNote) && (
            <View style={styles.notes}>
              <View style={styles.badges}>{badges}</View>
              {priceNote}
            </View>
          )}
        </View>
      </Touchable>
      {action}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { marginLeft: 'auto' },
  notes: { flexDirection: 'row', gap: spacing.sm },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
