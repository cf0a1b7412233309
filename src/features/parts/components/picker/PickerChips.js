import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/ui/Chip';
import { showToast } from '../../../../components/ui/showToast';
import { useIsNarrowLayout } from '../../../../components/ui/useIsNarrowLayout';
import { ChipRow } from '../list/ChipRow';

export function PickerChips({ listing: { options, updateOptions } }) {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { category, isCompatibleOnly } = options;
  const categoryName = t(`common.shortCategories.${category}`);

  return (
    <ChipRow>
      {!isNarrowLayout && (
        <Chip
          role="radio"
          isSelected
          icon="lock"
          title={categoryName}
          onPress={() => showToast(t('parts.picker.categoryLocked'), { type: 'info' })}
        />
      )}
      <Chip
        title={t('parts.picker.compatibleOnly')}
        icon={isCompatibleOnly ? 'check' : undefined}
        isSelected={isCompatibleOnly}
        onPress={() => updateOptions({ isCompatibleOnly: !isCompatibleOnly })}
      />
    </ChipRow>
  );
}
