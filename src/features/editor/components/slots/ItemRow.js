import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getMaxQuantity } from '../../../../../redux/builds/limits';
import { getKeySpecText } from '../../../../components/parts/keySpec';
import { getItemNotes } from '../lines/lineNotes';
import { LineRow } from '../lines/LineRow';
import { QuantityStepper } from '../lines/QuantityStepper';

// Compared by value, because every evaluation creates new problem objects.
export const ItemRow = memo(function ItemRow({ item, problems, today, itemActions, onTouchStepper, onOpenOverlay }) {
  const { t, i18n } = useTranslation();
  // A second graphics card is rare, so it starts from the menu.
  const hasStepper = item.slot === 'memory' || item.quantity > 1;

  return (
    <LineRow
      line={item}
      detail={getKeySpecText(t, item.part)}
      notes={getItemNotes(t, item, { problems, today, language: i18n.language })}
      control={
        hasStepper && (
          <QuantityStepper
            unit={item.slot}
            quantity={item.quantity}
            maxQuantity={getMaxQuantity(item.slot)}
            onTouch={onTouchStepper}
            onChange={(quantity) => itemActions.setQuantity(item, quantity)}
          />
        )
      }
      itemActions={itemActions}
      onPress={() => itemActions.openDetail(item)}
      onOpenOverlay={onOpenOverlay}
    />
  );
}, isEqual);
