import { useTranslation } from 'react-i18next';

import { validatePriceText } from './validatePriceText';
import { getPriceGroups, getUnitPriceJpy, hasReferencePrice } from '../../../redux/builds/itemPrice';
import { getLineName } from '../../../redux/builds/lineIdentity';
import { parseYen } from '../../infrastructure/parseNumber';
import { PromptDialog } from '../ui/PromptDialog';

function getFieldLabel(t, line) {
  if (line.slot === 'memory') {
    return t('editor.price.labelPerKit');
  }
  return t(line.quantity > 1 ? 'editor.price.labelPerUnit' : 'editor.price.label');
}

function getHint(t, line) {
  const priceGroups = getPriceGroups(line);
  if (priceGroups.length > 1) {
    const { quantity } = priceGroups.at(-1);
    return t(line.isBought ? 'editor.price.hintLastPurchase' : 'editor.price.hintUnitsToBuy', { quantity });
  }
  const isReferencePriceKnown = line.part && !line.isCustom && hasReferencePrice(line.part);
  return isReferencePriceKnown ? t('editor.price.hint', { priceJpy: line.part.priceJpy }) : null;
}

/** Asks for the unit price of an item or an other item. */
export function LinePriceDialog({ line, title, onSubmit, onClose }) {
  const { t } = useTranslation();

  return (
    <PromptDialog
      title={title ?? t('editor.menu.enterPrice')}
      message={getLineName(line)}
      label={getFieldLabel(t, line)}
      hint={getHint(t, line)}
      prefix="¥"
      inputMode="numeric"
      defaultValue={String(getUnitPriceJpy(line) || '')}
      validateText={(text) => validatePriceText(t, text)}
      onSubmit={(text) => onSubmit(parseYen(text))}
      onClose={onClose}
    />
  );
}
