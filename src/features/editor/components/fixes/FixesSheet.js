import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ReductionGroup } from './ReductionGroup';
import { SwapGroup } from './SwapGroup';
import { selectPartsByCategory } from '../../../../../redux/catalog/selectors';
import { findFixes } from '../../../../../redux/compatibility/fixes/findFixes';
import { isCleanSwap } from '../../../../../redux/compatibility/fixes/swapOrder';
import { getFixTitle } from '../../../../components/compatibility/findingTexts';
import { Sheet } from '../../../../components/ui/Sheet';
import { showToast } from '../../../../components/ui/showToast';
import { useServices } from '../../../../contexts/ServicesContext';
import { spacing } from '../../../../infrastructure/theme';

function getSubtitleKey({ reductions, swapGroups }) {
  const swaps = swapGroups.flatMap((group) => group.swaps);
  if (swaps.length === 0 && reductions.length === 0) {
    return 'checks.fixes.subtitles.none';
  }
  return swaps.every(isCleanSwap) ? 'checks.fixes.subtitles.oneStep' : 'checks.fixes.subtitles.twoSteps';
}

export function FixesSheet({ items, problem, itemActions, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const partsByCategory = useSelector(selectPartsByCategory);
  const fixes = useMemo(
    () => findFixes({ items, problemCode: problem.code, partsByCategory }),
    [items, problem.code, partsByCategory],
  );
  const hasReductions = fixes.reductions.length > 0;

  function applySwap(item, part) {
    onClose();
    itemActions.replacePart(item, part);
    haptics.signalSelection();
    showToast(t('checks.fixes.swapped', { name: part.name }));
  }

  function applyReduction(item, quantity) {
    onClose();
    if (quantity === 0) {
      itemActions.removeItem(item);
    } else {
      itemActions.setMemoryQuantity(quantity);
    }
  }

  function openCompatibleParts(item) {
    onClose();
    itemActions.openPicker(item, { isCompatibleOnly: true });
  }

  return (
    <Sheet title={getFixTitle(t, problem)} subtitle={t(getSubtitleKey(fixes))} onClose={onClose}>
      <View style={styles.groups}>
        {hasReductions && <ReductionGroup reductions={fixes.reductions} onApply={applyReduction} />}
        {fixes.swapGroups.map(({ item, swaps }, index) => (
          <SwapGroup
            key={`${item.slot}-${item.position}`}
            item={item}
            swaps={swaps}
            isAlternative={hasReductions || index > 0}
            onSwap={applySwap}
            onSeeAll={openCompatibleParts}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { marginTop: -spacing.sm },
});
