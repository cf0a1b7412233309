import sortBy from 'lodash/sortBy';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormChoiceField } from './FormChoiceField';
import { FormTextField } from './FormTextField';
import { formatSpecValue } from '../../../../components/parts/specValue';
import { getSpecFields, isFieldApplicable, isTypedField } from '../../customPartFields';
import { validateSpec } from '../../customPartValues';
import { selectKnownSockets, selectKnownSpecValues } from '../../selectKnownSpecs';

function selectOptions(state, category, field, socket) {
  if (field.dependsOnSocket) {
    return selectKnownSpecValues(state, category, field.name, socket);
  }
  return field.isSocket ? selectKnownSockets(state) : field.options;
}

function getHint(t, field, isNeeded) {
  const hints = [
    isNeeded && t('customPart.neededHint'),
    field.hasHint && t(`customPart.specHints.${field.name}`),
    field.isMultiple && t('customPart.multipleHint'),
  ];
  return hints.filter(Boolean).join('\n') || null;
}

function SpecField({ category, field, socket, isNeeded, onChange }) {
  const { t } = useTranslation();
  const options = useSelector((state) => selectOptions(state, category, field, socket));
  const label = t(`specs.labels.${category}.${field.name}`);
  const fieldProps = {
    name: `specs.${field.name}`,
    label: field.isOptional ? t('customPart.optionalLabel', { label }) : label,
    hint: getHint(t, field, isNeeded),
    validateValue: (value) => validateSpec(t, field, value),
  };

  if (isTypedField(field)) {
    return <FormTextField {...fieldProps} inputMode="numeric" suffix={field.unit} />;
  }
  return (
    <FormChoiceField
      {...fieldProps}
      options={options}
      isMultiple={field.isMultiple}
      emptyListTitle={field.emptyListTitleKey && t(field.emptyListTitleKey)}
      formatOption={(option) => formatSpecValue(t, category, field.name, option)}
      onChange={onChange}
    />
  );
}

/** The specs in `neededSpecNames`, which a skipped fit lacks, come first. */
export function SpecFields({ category, neededSpecNames }) {
  const { setValue } = useFormContext();
  const specs = useWatch({ name: 'specs' });
  const fields = getSpecFields(category).filter((field) => isFieldApplicable(field, specs));
  const isNeeded = (field) => neededSpecNames.includes(field.name);

  function clearSocketDependents() {
    for (const field of fields.filter(({ dependsOnSocket }) => dependsOnSocket)) {
      setValue(`specs.${field.name}`, null);
    }
  }

  return sortBy(fields, (field) => !isNeeded(field)).map((field) => (
    <SpecField
      key={field.name}
      category={category}
      field={field}
      socket={specs.socket}
      isNeeded={isNeeded(field)}
      onChange={field.isSocket ? clearSocketDependents : undefined}
    />
  ));
}
