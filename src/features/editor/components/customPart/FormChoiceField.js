import castArray from 'lodash/castArray';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/ui/Chip';
import { Field } from '../../../../components/ui/Field';
import { spacing } from '../../../../infrastructure/theme';

/**
 * The value is an option, or with `isMultiple` a list of options, and null when nothing is chosen. `emptyListTitle`
 * adds a chip for the empty list.
 */
export function FormChoiceField({
  name,
  label,
  hint,
  options,
  isMultiple,
  emptyListTitle,
  formatOption,
  validateValue,
  onChange,
}) {
  const { field, fieldState } = useController({
    name,
    rules: { validate: (value) => validateValue(value) ?? true, onChange },
  });
  const selectedOptions = castArray(field.value ?? []);
  const isEmptyList = isEqual(field.value, []);
  // An edited part may hold a value that is not among the options.
  const allOptions = union(options, selectedOptions);

  function toggleOption(option) {
    if (!isMultiple) {
      field.onChange(option === field.value ? null : option);
      return;
    }
    const nextOptions = xor(selectedOptions, [option]);
    field.onChange(nextOptions.length > 0 ? allOptions.filter((candidate) => nextOptions.includes(candidate)) : null);
  }

  if (allOptions.length === 0) {
    return null;
  }
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.options}>
        {allOptions.map((option) => (
          <Chip
            key={String(option)}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={formatOption(option)}
            label={`${label}: ${formatOption(option)}`}
            isSelected={selectedOptions.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
        {emptyListTitle && (
          <Chip
            title={emptyListTitle}
            label={`${label}: ${emptyListTitle}`}
            isSelected={isEmptyList}
            onPress={() => field.onChange(isEmptyList ? null : [])}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xxs },
});
