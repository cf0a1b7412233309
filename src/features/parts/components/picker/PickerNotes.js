import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getItemPriceJpy } from '../../../../../redux/builds/itemPrice';
import { selectBuildEvaluation } from '../../../../../redux/compatibility/selectors';
import { Icon } from '../../../../components/ui/Icon';
import { RichText } from '../../../../components/ui/RichText';
import { colors, radii, spacing } from '../../../../infrastructure/theme';

function Note({ icon, text }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={colors.accent} />
      <RichText variant="detail" style={styles.text}>
        {text}
      </RichText>
    </View>
  );
}

/** What the rows are measured against: the recommended wattage, and the price of the item being replaced. */
export function PickerNotes({ buildId, slot, currentItem }) {
  const { t } = useTranslation();
  const { recommendedPsuW } = useSelector((state) => selectBuildEvaluation(state, buildId).power);

  return (
    <>
      {slot === 'psu' && recommendedPsuW !== null && (
        <Note icon="lightning-bolt" text={t('parts.picker.recommendedWattage', { recommendedPsuW })} />
      )}
      {currentItem && getItemPriceJpy(currentItem) !== null && (
        <Note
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
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
