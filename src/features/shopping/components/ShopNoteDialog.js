import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MAX_SHOP_NOTE_LENGTH } from '../../../../redux/builds/limits';
import { getLineName } from '../../../../redux/builds/lineIdentity';
import { setShopNote } from '../../../../redux/builds/lineThunks';
import { countCodePoints } from '../../../../redux/builds/userText';
import { PromptDialog } from '../../../components/ui/PromptDialog';

export function ShopNoteDialog({ buildId, line, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function validateNote(text) {
    const isTooLong = countCodePoints(text.trim()) > MAX_SHOP_NOTE_LENGTH;
    return isTooLong ? t('shopping.note.tooLong', { limit: MAX_SHOP_NOTE_LENGTH }) : null;
  }

  return (
    <PromptDialog
      title={t('shopping.note.title')}
      message={getLineName(line)}
      label={t('shopping.note.label')}
      defaultValue={line.shopNote}
      validateText={validateNote}
      onSubmit={(shopNote) => dispatch(setShopNote({ buildId, line, shopNote }))}
      onClose={onClose}
    />
  );
}
