import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemBadges, getItemNotes } from './itemNotes';
import { QuantityStepper } from './QuantityStepper';
import { ItemSummary } from '../../../../components/builds/ItemSummary';
import { Badge } from '../../../../components/ui/Badge';
import { Icon } from '../../../../components/ui/Icon';
import { IconButton } from '../../../../components/ui/IconButton';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';

// Compared by value, because every evaluation creates new problem objects.
export const ItemRow = memo(function ItemRow({ item, problems, itemActions, onOpenMenu }) {
  const { t } = useTranslation();
  const badges = getItemBadges(t, item);
  const notes = getItemNotes(t, item, problems);

  return (
    <View>
      <View style={styles.row}>
        <ItemSummary
          item={item}
          spokenNotes={[...badges, ...notes].map(({ text }) => text)}
          onPress={() => itemActions.openDetail(item)}
          style={styles.summary}
        >
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.text} isSmall {...badge} />
              ))}
            </View>
          )}
          {notes.map(({ text, icon, color }) => (
            <View key={text} style={styles.note}>
              <Icon name={icon} size={13} color={color} style={styles.noteIcon} />
              <Text variant="caption" color={color} style={styles.noteText}>
                {text}
              </Text>
            </View>
          ))}
        </ItemSummary>
        <IconButton
          icon="dots-vertical"
          label={t('builds.actions.open', { name: item.part.name })}
          size={20}
          color={colors.textMuted}
          onPress={() => onOpenMenu(item)}
        />
      </View>
      {item.slot === 'memory' && (
        <QuantityStepper quantity={item.quantity} onChange={itemActions.setMemoryQuantity} style={styles.stepper} />
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingRight: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.xxs },
  note: { flexDirection: 'row', gap: spacing.xs },
  noteIcon: { marginTop: spacing.xxs },
  noteText: { flex: 1 },
  stepper: { marginLeft: 78, marginTop: -spacing.xxs, marginBottom: 10 },
});
