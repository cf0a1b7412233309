import { useTranslation } from 'react-i18next';

import { FixRow } from './FixRow';
import { getKeySpecText } from '../../../../components/parts/keySpec';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';

export function ReductionGroup({ reductions, onApply }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t(`editor.fixes.reduce.${reductions[0].item.slot}`)} />
      <ListCard>
        {reductions.map(({ item, quantity, priceDifferenceJpy }) => (
          <FixRow
            key={item.position}
            part={item.part}
            detail={
              quantity === 0
                ? getKeySpecText(t, item.part)
                : t('editor.fixes.quantityChange', { from: item.quantity, to: quantity })
            }
            priceDifferenceJpy={priceDifferenceJpy}
            actionTitle={t(quantity === 0 ? 'editor.fixes.remove' : 'editor.fixes.apply')}
            onApply={() => onApply(item, quantity)}
          />
        ))}
      </ListCard>
    </>
  );
}
