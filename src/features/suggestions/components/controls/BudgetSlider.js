import Slider from '@react-native-community/slider';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../../../infrastructure/theme';
import { getSliderBudgetJpy, getSliderPosition } from '../../budget';

const THUMB_SIZE = 24;

export function BudgetSlider({ sliderBudgetsJpy, budgetJpy, onChange }) {
  const { t } = useTranslation();
  const position = getSliderPosition(sliderBudgetsJpy, budgetJpy);
  // Indexed by position. Android parses each entry as an integer, so they carry no symbol or separator.
  const spokenValues = useMemo(() => [0, ...sliderBudgetsJpy].map(String), [sliderBudgetsJpy]);

  function applyPosition(newPosition) {
    // A typed budget between two steps stays exact until the thumb moves to another step.
    if (newPosition !== position) {
      onChange(getSliderBudgetJpy(sliderBudgetsJpy, newPosition));
    }
  }

  return (
    <Slider
      tapToSeek
      accessibilityLabel={t('suggestions.budget.slider')}
      accessibilityIncrements={spokenValues}
      accessibilityUnits={t('suggestions.budget.spokenUnit')}
      minimumValue={1}
      maximumValue={sliderBudgetsJpy.length}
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
