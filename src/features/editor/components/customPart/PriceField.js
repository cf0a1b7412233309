import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from './FormTextField';
import { validateOptionalPriceText } from '../../../../components/builds/validatePriceText';
import { RichText } from '../../../../components/ui/RichText';
import { parseYen } from '../../../../infrastructure/parseNumber';
import { spacing } from '../../../../infrastructure/theme';

/** The price is per unit. When the form adds several units, a note says how many and what they cost. */
export function PriceField({ category, quantity, isEditing }) {
  const { t } = useTranslation();
  const priceText = useWatch({ name: 'price' });
  const unitPriceJpy = validateOptionalPriceText(t, priceText) ? null : parseYen(priceText);
  const label = t(quantity > 1 ? `customPart.unitPriceLabels.${category}` : 'editor.price.label');

  return (
    <View style={styles.field}>
      <FormTextField
        name="price"
        label={t('customPart.optionalLabel', { label })}
        hint={t('customPart.priceHint')}
        prefix="¥"
        inputMode="numeric"
        validateValue={(text) => validateOptionalPriceText(t, text)}
      />
      {quantity > 1 && !isEditing && (
        <RichText>
          {t(`customPart.quantityNotes.${category}`, {
            quantity,
            ...(unitPriceJpy > 0 && { context: 'priced', priceJpy: unitPriceJpy * quantity }),
          })}
        </RichText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
