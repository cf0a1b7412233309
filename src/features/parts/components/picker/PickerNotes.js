import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getItemPriceJpy } from '../../../../../redux/builds/itemPrice';
import { selectBuildEvaluation } from '../../../../../redux/compatibility/selectors';
import { spacing } from '../../../../infrastructure/theme';
import { Note } from '../Note';

/** What the rows are measured against: the recommended wattage, and the price of the item being replaced. */
export function PickerNotes({ buildId, slot, currentItem }) {
  const { t } = useTranslation();
  const { recommendedPsuW } = useSelector((state) => selectBuildEvaluation(state, buildId).power);

  return (
    <>
      {slot === 'psu' && recommendedPsuW !== null && (
        <Note
          style={styles.note}
          icon="lightning-bolt"
          text={t('parts.picker.recommendedWattage', { recommendedPsuW })}
        />
      )}
      {currentItem && getItemPriceJpy(currentItem) !== null && (
        <Note
          style={styles.note}
          icon="swap-horizontal"
          text={t(currentItem.quantity > 1 ? 'parts.picker.kitPriceBaseline' : 'parts.picker.priceBaseline', {
            quantity: currentItem.quantity,
            priceJpy: getItemPriceJpy(currentItem),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
