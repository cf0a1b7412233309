import { useTranslation } from 'react-i18next';

import { hasEnteredPrice, hasReferencePrice, isOwned } from '../../../../../redux/builds/itemPrice';
import { getLineName } from '../../../../../redux/builds/lineIdentity';
import { getOwnedContext } from '../../../../components/builds/ownedContext';
import { ActionRow } from '../../../../components/ui/ActionRow';
import { ListCard } from '../../../../components/ui/Card';
import { Sheet } from '../../../../components/ui/Sheet';
import { formatYen } from '../../../../infrastructure/formatters';

// Each function returns ActionRow props. A falsy entry is an action that does not apply.

function getPartActions(t, item, itemActions) {
  return [
    { icon: 'swap-horizontal', title: t('editor.menu.replace'), onPress: () => itemActions.openPicker(item) },
    {
      icon: 'pencil-outline',
      title: t(item.isCustom ? 'customPart.modes.edit.title' : 'editor.menu.correctSpecs'),
      onPress: () => itemActions.openCustomPartForm(item),
    },
    item.slot === 'gpu' &&
      item.quantity === 1 && {
        icon: 'plus-box-multiple-outline',
        title: t('editor.menu.addSecondCard'),
        onPress: () => itemActions.setQuantity(item, 2),
      },
  ];
}

function getPriceActions(t, line, itemActions, onOpenOverlay) {
  const isReferencePriceKnown = hasEnteredPrice(line) && hasReferencePrice(line.part);
  return [
    { icon: 'tag-outline', title: t('editor.menu.enterPrice'), onPress: () => onOpenOverlay({ type: 'price', line }) },
    hasEnteredPrice(line) &&
      !line.isBought && {
        icon: 'restore',
        title: t(isReferencePriceKnown ? 'editor.menu.useReferencePrice' : 'editor.menu.clearPrice'),
        description: isReferencePriceKnown ? formatYen(line.part.priceJpy) : undefined,
        onPress: () => itemActions.setPrice(line, null),
      },
    !isOwned(line) && {
      icon: 'package-variant-closed-check',
      title: t('editor.menu.markOwned', { context: getOwnedContext(t, line) }),
      description: t('editor.menu.markOwnedDescription'),
      onPress: () => itemActions.setOwned(line, true),
    },
    line.ownedQuantity > 0 && {
      icon: 'cart-outline',
      title: t('editor.menu.unmarkOwned'),
      description: t('editor.menu.unmarkOwnedDescription'),
      onPress: () => itemActions.setOwned(line, false),
    },
  ];
}

/** The menu of an item or an other item. */
export function LineMenu({ line, itemActions, onOpenOverlay, onClose }) {
  const { t } = useTranslation();

  const editAction = {
    icon: 'pencil-outline',
    title: t('editor.otherItems.edit'),
    onPress: () => onOpenOverlay({ type: 'otherItem', line }),
  };
  const removeAction = {
    isDestructive: true,
    icon: 'minus-circle-outline',
    title: t('editor.menu.remove'),
    onPress: () => (line.part ? itemActions.removeItem(line) : itemActions.removeOtherItem(line)),
  };
  const actions = [
    ...(line.part ? getPartActions(t, line, itemActions) : [editAction]),
    ...getPriceActions(t, line, itemActions, onOpenOverlay),
    removeAction,
  ].filter(Boolean);

  function closeAndRun(runAction) {
    onClose();
    runAction();
  }

  return (
    <Sheet title={getLineName(line)} onClose={onClose}>
      <ListCard>
        {actions.map((action) => (
          <ActionRow key={action.title} {...action} onPress={() => closeAndRun(action.onPress)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
