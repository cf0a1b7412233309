import { useTranslation } from 'react-i18next';

import { FixRow } from './FixRow';
import { getKeySpecText } from '../../../../components/parts/keySpec';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';

export function ReductionGroup({ reductions, onApply }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t(`checks.fixes.reduce.${reductions[0].item.slot}`)} />
      <ListCard>
        {reductions.map(({ item, quantity, priceDifferenceJpy, assessment }) => (
          <FixRow
            key={item.position}
            part={item.part}
            detail={
              quantity === 0
                ? getKeySpecText(t, item.part)
                : t('checks.fixes.quantityChange', { from: item.quantity, to: quantity })
            }
            priceDifferenceJpy={priceDifferenceJpy}
            assessment={assessment}
            actionTitle={t(quantity === 0 ? 'checks.fixes.remove' : 'checks.fixes.apply')}
            onApply={() => onApply(item, quantity)}
          />
        ))}
      </ListCard>
    </>
  );
}
