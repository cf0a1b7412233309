import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnitPriceJpy } from '../../../../../redux/builds/itemPrice';
import { MAX_OTHER_ITEM_NAME_LENGTH, MAX_OTHER_ITEM_QUANTITY } from '../../../../../redux/builds/limits';
import { validateNameText } from '../../../../components/builds/validateNameText';
import { validateOptionalPriceText } from '../../../../components/builds/validatePriceText';
import { Dialog } from '../../../../components/ui/Dialog';
import { Field } from '../../../../components/ui/Field';
import { TextField } from '../../../../components/ui/TextField';
import { parseYen } from '../../../../infrastructure/parseNumber';
import { QuantityStepper } from '../lines/QuantityStepper';

/** Edits `otherItem`, or describes a new one without it. `onSubmit` receives `{ name, priceJpy, quantity }`. */
export function OtherItemDialog({ otherItem, onSubmit, onClose }) {
  const { t } = useTranslation();
  const initialName = otherItem?.name ?? '';
  const initialPriceText = String((otherItem && getUnitPriceJpy(otherItem)) ?? '');
  const [name, setName] = useState(initialName);
  const [priceText, setPriceText] = useState(initialPriceText);
  const [quantity, setQuantity] = useState(otherItem?.quantity ?? 1);
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const nameError = validateNameText(t, name, MAX_OTHER_ITEM_NAME_LENGTH);
  const priceError = validateOptionalPriceText(t, priceText);

  function submitFields() {
    if (nameError || priceError) {
      setAreErrorsShown(true);
      return;
    }
    onSubmit({ name, priceJpy: parseYen(priceText), quantity });
    onClose();
  }

  return (
    <Dialog
      title={t(otherItem ? 'editor.otherItems.editTitle' : 'editor.otherItems.addTitle')}
      confirmTitle={t('common.save')}
      onConfirm={submitFields}
      onClose={onClose}
    >
      <TextField
        autoFocus={!otherItem}
        label={t('editor.otherItems.nameLabel')}
        defaultValue={initialName}
        error={areErrorsShown ? nameError : null}
        onChangeText={setName}
      />
      <TextField
        selectTextOnFocus
        label={t('editor.otherItems.priceLabel')}
        hint={t('editor.otherItems.priceHint')}
        prefix="¥"
        inputMode="numeric"
        defaultValue={initialPriceText}
        error={areErrorsShown ? priceError : null}
        onChangeText={setPriceText}
        onSubmitEditing={submitFields}
      />
      <Field label={t('editor.otherItems.quantityLabel')}>
        <QuantityStepper
          unit="other"
          quantity={quantity}
          maxQuantity={MAX_OTHER_ITEM_QUANTITY}
          onChange={setQuantity}
        />
      </Field>
    </Dialog>
  );
}
