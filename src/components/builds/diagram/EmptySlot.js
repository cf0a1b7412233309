import { Rect } from 'react-native-svg';

import { colors } from '../../../infrastructure/theme';

export function EmptySlot({ bounds }) {
  return <Rect {...bounds} fill="none" stroke={colors.outline} strokeWidth={4.5} strokeDasharray="12 9" />;
}
