import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceDialog } from './PriceDialog';
import { isOwned } from '../../../../../redux/builds/itemPrice';
import { ActionRow } from '../../../../components/ui/ActionRow';
import { ListCard } from '../../../../components/ui/Card';
import { Sheet } from '../../../../components/ui/Sheet';
import { formatYen } from '../../../../infrastructure/formatters';

export function ItemMenu({ item, itemActions, onClose }) {
  const { t } = useTranslation();
  const [isEnteringPrice, setIsEnteringPrice] = useState(false);

  function closeAndRun(itemAction, ...actionArguments) {
    onClose();
    itemAction(item, ...actionArguments);
  }

  if (isEnteringPrice) {
    return (
      <PriceDialog
        item={item}
        onSubmit={(priceJpy) => itemActions.setPriceOverride(item, priceJpy)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={item.part.name} onClose={onClose}>
      <ListCard>
        <ActionRow
          icon="swap-horizontal"
          title={t('editor.menu.replace')}
          onPress={() => closeAndRun(itemActions.openPicker)}
        />
        {item.isCustom && (
          <ActionRow
            icon="pencil-outline"
            title={t('customPart.editTitle')}
            onPress={() => closeAndRun(itemActions.openCustomPartForm)}
          />
        )}
        <ActionRow icon="tag-outline" title={t('editor.menu.enterPrice')} onPress={() => setIsEnteringPrice(true)} />
        {!isOwned(item) && (
          <ActionRow
            icon="package-variant-closed-check"
            title={t('editor.menu.markOwned')}
            description={t('editor.menu.markOwnedDescription')}
            onPress={() => closeAndRun(itemActions.setPriceOverride, 0)}
          />
        )}
        {item.priceOverrideJpy !== null && (
          <ActionRow
            icon="restore"
            title={t(item.isCustom ? 'editor.menu.useOriginalPrice' : 'editor.menu.useReferencePrice')}
            description={formatYen(item.part.priceJpy)}
            onPress={() => closeAndRun(itemActions.setPriceOverride, null)}
          />
        )}
        <ActionRow
          isDestructive
          icon="minus-circle-outline"
          title={t('editor.menu.remove')}
          onPress={() => closeAndRun(itemActions.removeItem)}
        />
      </ListCard>
    </Sheet>
  );
}
