import { Text } from './Text';
import { colors } from '../../infrastructure/theme';

const UNIT_SPACE_PATTERN = / (?=(W|mm)$)/;
const NO_BREAK_SPACE = '\u00a0';

/** Shows a translation in which `**value**` marks emphasis. Never pass it text that a user typed. */
export function RichText({ variant = 'explanation', color = colors.textSecondary, children, ...textProps }) {
  return (
    <Text variant={variant} color={color} {...textProps}>
      {children.split('**').map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} variant={variant} weight="semibold">
            {segment.replace(UNIT_SPACE_PATTERN, NO_BREAK_SPACE)}
          </Text>
        ),
      )}
    </Text>
  );
}
