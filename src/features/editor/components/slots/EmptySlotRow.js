import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SLOT_ICONS } from '../../../../components/builds/itemIcons';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { colors, radii, spacing } from '../../../../infrastructure/theme';
import { HelpText, HelpToggle } from '../HelpToggle';

export const EmptySlotRow = memo(function EmptySlotRow({ slot, hint, onChoosePart }) {
  const { t } = useTranslation();
  const [isHelpExpanded, setIsHelpExpanded] = useState(false);
  const slotTitle = t(`common.categories.${slot}`);

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          label={`${slotTitle}: ${t('editor.slots.choose')}`}
          accessibilityHint={hint}
          onPress={() => onChoosePart({ slot, position: 0 })}
          style={styles.button}
        >
          <View style={styles.placeholder}>
            <Icon name={SLOT_ICONS[slot]} size={22} color={colors.textMuted} />
          </View>
          <View style={styles.texts}>
            <Text variant="caption" color={colors.textMuted}>
              {slotTitle}
            </Text>
            <Text variant="name" color={colors.accent}>
              {t('editor.slots.choose')}
            </Text>
            {hint && (
              <Text variant="caption" color={colors.textSecondary}>
                {hint}
              </Text>
            )}
          </View>
        </Touchable>
        <HelpToggle topic={slotTitle} isExpanded={isHelpExpanded} onChange={setIsHelpExpanded} />
      </View>
      {isHelpExpanded && <HelpText style={styles.help}>{t(`editor.slots.help.${slot}`)}</HelpText>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  placeholder: {
    width: 56,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  texts: { flex: 1, gap: 1 },
  help: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
