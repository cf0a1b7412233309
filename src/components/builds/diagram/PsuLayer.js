import { Rect } from 'react-native-svg';

import { EmptySlot } from './EmptySlot';
import { getOutlineProps } from './outline';
import { categoryColors, colors } from '../../../infrastructure/theme';
import { materialColors } from '../../parts/illustrations/palettes';
import { Label } from '../../parts/illustrations/shapes/Label';

const PSU_BOUNDS = { x: 32, y: 361, width: 160, height: 80, rx: 8 };

export function PsuLayer({ item, result }) {
  if (!item) {
    return <EmptySlot bounds={PSU_BOUNDS} />;
  }
  const { wattage } = item.part.specs;
  return (
    <>
      <Rect {...PSU_BOUNDS} fill={materialColors.sticker} {...getOutlineProps(result, colors.outline)} />
      <Label text={`${wattage}W`} x={112} y={415} fontSize={40} maxWidth={144} fill={categoryColors.psu} />
    </>
  );
}
