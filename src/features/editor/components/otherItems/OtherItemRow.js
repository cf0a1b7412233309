import { useTranslation } from 'react-i18next';

import { resolveAddress } from '../../../../../redux/builds/storedItems';
import { getUnitPricesText } from '../../../../components/builds/priceTexts';
import { Button } from '../../../../components/ui/Button';
import { LineRow } from '../lines/LineRow';

export function OtherItemRow({ otherItem, items, itemActions, onOpenOverlay }) {
  const { t } = useTranslation();
  const canBecomePart =
    otherItem.uncheckedCategory !== null && resolveAddress(items, otherItem.uncheckedCategory) !== null;

  return (
    <LineRow
      line={otherItem}
      detail={otherItem.quantity > 1 ? (getUnitPricesText(t, otherItem) ?? `× ${otherItem.quantity}`) : undefined}
      control={
        canBecomePart && (
          <Button
            isCompact
            variant="tinted"
            icon="magnify"
            title={t('editor.otherItems.choosePart')}
            label={`${t('editor.otherItems.choosePart')}: ${otherItem.name}`}
            onPress={() => itemActions.choosePartForOtherItem(otherItem, items)}
          />
        )
      }
      itemActions={itemActions}
      onPress={() => onOpenOverlay({ type: 'otherItem', line: otherItem })}
      onOpenOverlay={onOpenOverlay}
    />
  );
}
