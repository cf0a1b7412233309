import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getItemPriceJpy, isOwned } from '../../../../../redux/builds/itemPrice';
import { selectBuildEvaluation } from '../../../../../redux/compatibility/selectors';
import { spacing } from '../../../../infrastructure/theme';
import { Note } from '../Note';

function getBaselineText(t, currentItem) {
  const priceJpy = getItemPriceJpy(currentItem);
  if (priceJpy === null) {
    return t('parts.picker.unpricedBaseline');
  }
  return t(isOwned(currentItem) ? 'parts.picker.ownedBaseline' : 'parts.picker.priceBaseline', { priceJpy });
}

/** What the rows are measured against: the recommended wattage, and the price of the item being replaced. */
export function PickerNotes({ buildId, slot, currentItem }) {
  const { t } = useTranslation();
  const { recommendedPsuW } = useSelector((state) => selectBuildEvaluation(state, buildId).power);

  return (
    <>
      {slot === 'psu' && recommendedPsuW !== null && (
        <Note
          icon="lightning-bolt"
          text={t('parts.picker.recommendedWattage', { recommendedPsuW })}
          style={styles.note}
        />
      )}
      {currentItem && <Note icon="swap-horizontal" text={getBaselineText(t, currentItem)} style={styles.note} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
