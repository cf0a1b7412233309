import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BuildDiagram } from '../../../components/builds/diagram/BuildDiagram';
import { getTotalText } from '../../../components/builds/priceTexts';
import { StatusBadge } from '../../../components/builds/StatusBadge';
import { getStatusText } from '../../../components/builds/statusText';
import { useToggleCompare } from '../../../components/builds/useToggleCompare';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radii, spacing } from '../../../infrastructure/theme';
import { selectEvaluatedBuild } from '../selectors';

export const BuildPickerRow = memo(function BuildPickerRow({ buildId, isSelected }) {
  const { t } = useTranslation();
  const toggleCompare = useToggleCompare();
  const { name, items, evaluation } = useSelector((state) => selectEvaluatedBuild(state, buildId));
  const totalText = getTotalText(t, evaluation);

  return (
    <Touchable
      role="checkbox"
      label={[name, totalText, getStatusText(t, evaluation)].join(t('common.listSeparator'))}
      aria-checked={isSelected}
      onPress={() => toggleCompare(buildId)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <BuildDiagram items={items} slotResults={evaluation.slotResults} width={56} />
      <View style={styles.summary}>
        <Text variant="name" numberOfLines={3}>
          {name}
        </Text>
        <View style={styles.details}>
          <Text variant="label" color={colors.textSecondary}>
            {totalText}
          </Text>
          <StatusBadge evaluation={evaluation} />
        </View>
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? colors.accent : colors.textMuted}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.accent },
  summary: { flex: 1, gap: 6 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
});
