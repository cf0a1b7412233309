import { ActionRow } from './ActionRow';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { colors } from '../../infrastructure/theme';

/** A sheet that closes after one choice. `options` is `[{ value, title, icon? }]`. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard role="radiogroup">
        {options.map((option) => (
          <ActionRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            title={option.title}
            trailing={option.value === value && <Icon name="check" color={colors.accent} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
