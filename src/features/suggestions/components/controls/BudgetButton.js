import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { formatYen } from '../../../../infrastructure/formatters';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../../../infrastructure/theme';

export function BudgetButton({ label, budgetJpy, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      label={t('suggestions.budget.edit', { label, budget: budgetJpy })}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="label"
        color={colors.textSecondary}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="total" maxFontSizeMultiplier={1}>
        {formatYen(budgetJpy)}
      </Text>
      <Icon name="pencil-outline" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
