import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PickerGroup } from './PickerGroup';
import { ReductionGroup } from './ReductionGroup';
import { SwapGroup } from './SwapGroup';
import { getLineAddress } from '../../../../../redux/builds/lineIdentity';
import { selectPartsByCategory } from '../../../../../redux/catalog/selectors';
import { hasFindings } from '../../../../../redux/compatibility/assessChange';
import { findFixes } from '../../../../../redux/compatibility/fixes/findFixes';
import { isCleanSwap } from '../../../../../redux/compatibility/fixes/swapOrder';
import { getFixTitle } from '../../../../components/compatibility/findingTexts';
import { Sheet } from '../../../../components/ui/Sheet';
import { useServices } from '../../../../contexts/ServicesContext';
import { spacing } from '../../../../infrastructure/theme';

function getSubtitleName({ reductions, swapGroups, pickerItems }) {
  const swaps = swapGroups.flatMap((group) => group.swaps);
  if (swaps.length === 0 && reductions.length === 0) {
    return pickerItems.length > 0 ? 'pickerOnly' : 'none';
  }
  if (!swaps.every(isCleanSwap)) {
    return 'twoSteps';
  }
  return [...reductions, ...swaps].some(({ assessment }) => hasFindings(assessment)) ? 'withCaveats' : 'oneStep';
}

export function FixesSheet({ items, otherItems, problem, itemActions, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const partsByCategory = useSelector(selectPartsByCategory);
  const fixes = useMemo(
    () => findFixes({ items, otherItems, problemCode: problem.code, partsByCategory }),
    [items, otherItems, problem.code, partsByCategory],
  );
  const { reductions, swapGroups, pickerItems } = fixes;

  function applySwap(item, part) {
    onClose();
    itemActions.replacePart(item, part);
    haptics.signalSelection();
  }

  function applyReduction(item, quantity) {
    onClose();
    if (quantity === 0) {
      itemActions.removeItem(item);
    } else {
      itemActions.setQuantity(item, quantity);
    }
  }

  function openSolvingParts(item) {
    onClose();
    itemActions.openPicker(item, { solvesProblemCode: problem.code });
  }

  return (
    <Sheet
      title={getFixTitle(t, problem)}
      subtitle={t(`checks.fixes.subtitles.${getSubtitleName(fixes)}`)}
      onClose={onClose}
    >
      <View style={styles.groups}>
        {reductions.length > 0 && <ReductionGroup reductions={reductions} onApply={applyReduction} />}
        {swapGroups.map(({ item, swaps }, index) => (
          <SwapGroup
            key={getLineAddress(item)}
            item={item}
            swaps={swaps}
            isAlternative={reductions.length + index > 0}
            onSwap={applySwap}
            onSeeAll={openSolvingParts}
          />
        ))}
        {pickerItems.map((item, index) => (
          <PickerGroup
            key={getLineAddress(item)}
            item={item}
            isAlternative={reductions.length + swapGroups.length + index > 0}
            onSeeAll={openSolvingParts}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { marginTop: -spacing.sm },
});
