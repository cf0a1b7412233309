import { useTranslation } from 'react-i18next';

import { FixRow } from './FixRow';
import { getGroupTitles } from './groupTitles';
import { getKeySpecText } from '../../../../components/parts/keySpec';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { TextButton } from '../../../../components/ui/TextButton';
import { formatYen } from '../../../../infrastructure/formatters';

function getNextStepText(t, nextSlots) {
  const slotNames = nextSlots.map((slot) => t(`checks.fixes.slotNames.${slot}`));
  return slotNames.length > 0
    ? t('checks.fixes.nextStep', { slotNames: slotNames.join(t('checks.fixes.slotNameSeparator')) })
    : null;
}

/** Returns the part's own price where the difference does not tell it: for several units, or if it is unknown. */
function getPriceNote(t, { part, priceDifferenceJpy, assessment: { quantity } }) {
  if (quantity > 1) {
    return t(`checks.fixes.units.${part.category}`, { quantity, priceJpy: part.priceJpy });
  }
  return priceDifferenceJpy === null ? formatYen(part.priceJpy) : null;
}

export function SwapGroup({ item, swaps, isAlternative, onSwap, onSeeAll }) {
  const { t } = useTranslation();
  const { title, subtitle } = getGroupTitles(t, item, isAlternative);

  return (
    <>
      <SectionHeader
        title={title}
        subtitle={subtitle}
        action={
          <TextButton
            title={t('checks.fixes.seeAll')}
            label={`${title}: ${t('checks.fixes.seeAll')}`}
            onPress={() => onSeeAll(item)}
          />
        }
      />
      <ListCard>
        {swaps.map((swap) => (
          <FixRow
            key={swap.part.id}
            part={swap.part}
            detail={getKeySpecText(t, swap.part)}
            priceNote={getPriceNote(t, swap)}
            assessment={swap.assessment}
            nextStepText={getNextStepText(t, swap.nextSlots)}
            priceDifferenceJpy={swap.priceDifferenceJpy}
            actionTitle={t('checks.fixes.swap')}
            onApply={() => onSwap(item, swap.part)}
          />
        ))}
      </ListCard>
    </>
  );
}
