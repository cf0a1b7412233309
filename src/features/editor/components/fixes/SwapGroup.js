import { useTranslation } from 'react-i18next';

import { FixRow } from './FixRow';
import { getKeySpecText } from '../../../../components/parts/keySpec';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { TextButton } from '../../../../components/ui/TextButton';

function getNextStepText(t, nextSlots) {
  const slotNames = nextSlots.map((slot) => t(`checks.fixes.slotNames.${slot}`));
  return slotNames.length > 0
    ? t('checks.fixes.nextStep', { slotNames: slotNames.join(t('checks.fixes.slotNameSeparator')) })
    : null;
}

export function SwapGroup({ item, swaps, isAlternative, onSwap, onSeeAll }) {
  const { t } = useTranslation();
  const slotName = t(`checks.fixes.slotNames.${item.slot}`);
  const title = t(isAlternative ? 'checks.fixes.orChange' : 'checks.fixes.change', { slotName });

  return (
    <>
      <SectionHeader
        title={title}
        subtitle={item.slot === 'storage' ? item.part.name : null}
        action={
          <TextButton
            title={t('checks.fixes.seeAll')}
            label={`${title}: ${t('checks.fixes.seeAll')}`}
            onPress={() => onSeeAll(item)}
          />
        }
      />
      <ListCard>
        {swaps.map(({ part, priceDifferenceJpy, nextSlots }) => (
          <FixRow
            key={part.id}
            part={part}
            detail={getKeySpecText(t, part)}
            warning={getNextStepText(t, nextSlots)}
            priceDifferenceJpy={priceDifferenceJpy}
            actionTitle={t('checks.fixes.swap')}
            onApply={() => onSwap(item, part)}
          />
        ))}
      </ListCard>
    </>
  );
}
