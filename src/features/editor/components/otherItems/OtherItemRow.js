import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { formatYen } from '../../../../infrastructure/formatters';
import { LineRow } from '../lines/LineRow';

function getQuantityText({ priceJpy, quantity }) {
  return priceJpy ? `${formatYen(priceJpy)} × ${quantity}` : `× ${quantity}`;
}

/** `partPosition` is where the part of an unchecked line would go, or null when it cannot take one. */
export const OtherItemRow = memo(function OtherItemRow({ otherItem, partPosition, itemActions, onOpenOverlay }) {
  const { t } = useTranslation();

  function openPicker() {
    const { id, name, priceJpy, uncheckedCategory } = otherItem;
    itemActions.openPicker(
      { slot: uncheckedCategory, position: partPosition },
      { otherItemId: id, initialQuery: name, initialPriceJpy: priceJpy },
    );
  }

  return (
    <LineRow
      line={otherItem}
      detail={otherItem.quantity > 1 ? getQuantityText(otherItem) : undefined}
      control={
        partPosition !== null && (
          <Button
            isCompact
            variant="tinted"
            icon="magnify"
            title={t('editor.otherItems.choosePart')}
            label={`${t('editor.otherItems.choosePart')}: ${otherItem.name}`}
            onPress={openPicker}
          />
        )
      }
      itemActions={itemActions}
      onPress={() => onOpenOverlay({ type: 'otherItem', line: otherItem })}
      onOpenOverlay={onOpenOverlay}
    />
  );
});
