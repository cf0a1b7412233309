import xor from 'lodash/xor';

import { Chip } from '../../../../components/ui/Chip';

export function ToggleChip({ listing: { options, updateOptions }, name, title }) {
  const isSelected = options.toggleNames.includes(name);

  return (
    <Chip
      title={title}
      icon={isSelected ? 'check' : undefined}
      isSelected={isSelected}
      onPress={() => updateOptions({ toggleNames: xor(options.toggleNames, [name]) })}
    />
  );
}
