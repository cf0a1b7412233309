import { useTranslation } from 'react-i18next';

import { hasEnteredPrice } from '../../../../../redux/builds/itemPrice';
import { PromptDialog } from '../../../../components/ui/PromptDialog';
import { parseYen } from '../../../../infrastructure/parseNumber';
import { validatePriceText } from '../../validatePriceText';

export function PriceDialog({ item, onSubmit, onClose }) {
  const { t } = useTranslation();

  return (
    <PromptDialog
      title={t('editor.menu.enterPrice')}
      message={item.part.name}
      label={t(item.slot === 'memory' ? 'editor.price.labelPerKit' : 'editor.price.label')}
      hint={item.isCustom ? null : t('editor.price.hint', { priceJpy: item.part.priceJpy })}
      prefix="¥"
      inputMode="numeric"
      defaultValue={hasEnteredPrice(item) ? String(item.priceOverrideJpy) : ''}
      validateText={(text) => validatePriceText(t, text)}
      onSubmit={(text) => onSubmit(parseYen(text))}
      onClose={onClose}
    />
  );
}
