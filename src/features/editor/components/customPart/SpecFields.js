import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormChoiceField } from './FormChoiceField';
import { FormTextField } from './FormTextField';
import { formatSpecValue } from '../../../../components/parts/specValue';
import { getSpecFields, isTypedField } from '../../customPartFields';
import { validateSpec } from '../../customPartValues';
import { selectKnownSockets } from '../../selectKnownSockets';

function SpecField({ control, category, field }) {
  const { t } = useTranslation();
  const knownSockets = useSelector(selectKnownSockets);
  const label = t(`specs.labels.${category}.${field.name}`);
  const fieldProps = {
    control,
    name: `specs.${field.name}`,
    label: field.isOptional ? t('customPart.optionalLabel', { label }) : label,
    validateValue: (value) => validateSpec(t, field, value),
  };

  if (isTypedField(field)) {
    return (
      <FormTextField
        {...fieldProps}
        hint={field.hasHint && t(`customPart.specHints.${field.name}`)}
        inputMode="numeric"
        suffix={field.unit}
      />
    );
  }
  return (
    <FormChoiceField
      {...fieldProps}
      hint={field.isMultiple ? t('customPart.multipleHint') : null}
      options={field.isSocket ? knownSockets : field.options}
      isMultiple={field.isMultiple}
      formatOption={(option) => formatSpecValue(t, category, field.name, option)}
    />
  );
}

export function SpecFields({ control, category }) {
  const specs = useWatch({ control, name: 'specs' });

  return getSpecFields(category, specs).map((field) => (
    <SpecField key={field.name} control={control} category={category} field={field} />
  ));
}
