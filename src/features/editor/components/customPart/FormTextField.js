import { useState } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '../../../../components/ui/TextField';

/** `validateValue` returns an error message, or null. */
export function FormTextField({ name, validateValue, ...fieldProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name, rules: { validate: (text) => validateValue(text) ?? true } });
  const [initialText] = useState(value);

  return (
    <TextField
      ref={ref}
      defaultValue={initialText}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
