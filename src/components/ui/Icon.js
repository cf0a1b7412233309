import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from '../../infrastructure/theme';

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.text, style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
