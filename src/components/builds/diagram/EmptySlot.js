import { Rect } from 'react-native-svg';

import { colors } from '../../../infrastructure/theme';

export function EmptySlot({ bounds }) {
  return <Rect {...bounds} fill="none" stroke={colors.outline} strokeWidth={3} strokeDasharray="10 9" />;
}
