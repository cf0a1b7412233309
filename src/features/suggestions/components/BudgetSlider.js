import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../../infrastructure/theme';
import { getSliderBudgetJpy, getSliderPosition, SLIDER_BUDGETS_JPY } from '../budget';

const THUMB_SIZE = 24;

// Indexed by position. Android parses each entry as an integer, so they carry no symbol or separator.
const SPOKEN_VALUES = [0, ...SLIDER_BUDGETS_JPY].map(String);

export function BudgetSlider({ budgetJpy, onChange }) {
  const { t } = useTranslation();
  const position = getSliderPosition(budgetJpy);

  function applyPosition(newPosition) {
    // A typed budget between two steps stays exact until the thumb moves to another step.
    if (newPosition !== position) {
      onChange(getSliderBudgetJpy(newPosition));
    }
  }

  return (
    <Slider
      tapToSeek
      accessibilityLabel={t('suggestions.budget.slider')}
      accessibilityIncrements={SPOKEN_VALUES}
      accessibilityUnits={t('suggestions.budget.spokenUnit')}
      minimumValue={1}
      maximumValue={SLIDER_BUDGETS_JPY.length}
      step={1}
      value={position}
      onValueChange={applyPosition}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.controlSelected}
      thumbTintColor={colors.text}
      thumbSize={THUMB_SIZE}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
