import { useTranslation } from 'react-i18next';

import { ChipRow } from '../list/ChipRow';
import { ToggleChip } from '../list/ToggleChip';

export function PickerChips({ listing }) {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <ToggleChip listing={listing} name="compatibleOnly" title={t('parts.picker.compatibleOnly')} />
      <ToggleChip listing={listing} name="pricedOnly" title={t('parts.list.pricedOnly')} />
    </ChipRow>
  );
}
