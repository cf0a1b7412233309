import { ChipRow } from '../../../../components/ui/ChipRow';
import { ToggleChip } from '../list/ToggleChip';

export function PickerChips({ listing }) {
  return (
    <ChipRow>
      {Object.keys(listing.toggles).map((name) => (
        <ToggleChip key={name} listing={listing} name={name} />
      ))}
    </ChipRow>
  );
}
