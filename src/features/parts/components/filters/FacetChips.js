import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/ui/Chip';
import { Field } from '../../../../components/ui/Field';
import { Text } from '../../../../components/ui/Text';
import { TextButton } from '../../../../components/ui/TextButton';
import { formatInteger } from '../../../../infrastructure/formatters';
import { colors, spacing } from '../../../../infrastructure/theme';

const MAX_UNCOLLAPSED_OPTION_COUNT = 12;
const COLLAPSED_OPTION_COUNT = 8;

/** Returns the selected options and those with the most parts, in their own order. */
function getCollapsedOptions(options) {
  const commonOptions = sortBy(options, (option) => -option.count).slice(0, COLLAPSED_OPTION_COUNT);
  return options.filter((option) => option.isSelected || commonOptions.includes(option));
}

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

export function FacetChips({ facet: { filter, options }, onToggle }) {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(options.length > MAX_UNCOLLAPSED_OPTION_COUNT);
  const label = t(filter.labelKey);

  return (
    <Field label={label}>
      <View role="group" aria-label={label} style={styles.chips}>
        {(isCollapsed ? getCollapsedOptions(options) : options).map((option) => (
          <OptionChip
            key={String(option.value)}
            valueText={filter.formatValue(t, option.value)}
            option={option}
            onPress={() => onToggle(option.value)}
          />
        ))}
        {isCollapsed && (
          <TextButton
            icon="chevron-down"
            title={t('parts.filters.showAllOptions', { optionCount: options.length })}
            accessibilityHint={label}
            onPress={() => setIsCollapsed(false)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
