import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/ui/Chip';
import { Field } from '../../../../components/ui/Field';
import { formatInteger } from '../../../../infrastructure/formatters';
import { spacing } from '../../../../infrastructure/theme';

export function FacetChips({ facet: { filter, options }, onToggle }) {
  const { t } = useTranslation();
  const label = t(filter.labelKey);

  return (
    <Field label={label}>
      <View role="group" aria-label={label} style={styles.chips}>
        {options.map(({ value, count, isSelected }) => (
          <Chip
            key={String(value)}
            title={`${filter.formatValue(t, value)} (${formatInteger(count)})`}
            isSelected={isSelected}
            disabled={count === 0 && !isSelected}
            onPress={() => onToggle(value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
