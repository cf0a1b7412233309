import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/ui/Chip';
import { Field } from '../../../../components/ui/Field';
import { Text } from '../../../../components/ui/Text';
import { TextButton } from '../../../../components/ui/TextButton';
import { formatInteger } from '../../../../infrastructure/formatters';
import { colors, spacing } from '../../../../infrastructure/theme';

function OptionChip({ valueText, option: { count, isSelected }, onPress }) {
  const { t } = useTranslation();
  const countText = (
    <Text key="count" variant="caption" color={isSelected ? colors.onAccent : colors.textMuted}>
      {` (${formatInteger(count)})`}
    </Text>
  );

  return (
    <Chip
      title={[valueText, countText]}
      label={[valueText, t('parts.list.count', { count })].join(t('common.listSeparator'))}
      isSelected={isSelected}
      disabled={count === 0 && !isSelected}
      onPress={onPress}
    />
  );
}

export function FacetChips({ facet: { filter, commonOptions, otherOptions }, onToggle }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownOtherOptions = otherOptions.filter((option) => isExpanded || option.isSelected);
  const hiddenOptionCount = otherOptions.length - shownOtherOptions.length;
  const label = t(filter.labelKey);

  function renderChip(option) {
    return (
      <OptionChip
        key={String(option.value)}
        valueText={filter.formatValue(t, option.value)}
        option={option}
        onPress={() => onToggle(option.value)}
      />
    );
  }

  return (
    <Field label={label}>
      <View role="group" aria-label={label} style={styles.chips}>
        {commonOptions.map(renderChip)}
        {isExpanded && <View style={styles.divider} />}
        {shownOtherOptions.map(renderChip)}
        {hiddenOptionCount > 0 && (
          <TextButton
            icon="chevron-down"
            title={t('parts.filters.more', { optionCount: hiddenOptionCount })}
            accessibilityHint={label}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  divider: { width: '100%', height: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
});
