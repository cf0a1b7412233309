import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/ui/Chip';

export function ToggleChip({ listing: { options, updateOptions }, name }) {
  const { t } = useTranslation();
  const isSelected = options.toggleNames.includes(name);

  return (
    <Chip
      title={t(`parts.toggles.${name}`)}
      icon={isSelected ? 'check' : undefined}
      isSelected={isSelected}
      onPress={() => updateOptions({ toggleNames: xor(options.toggleNames, [name]) })}
    />
  );
}
