import { Rect } from 'react-native-svg';

import { EmptySlot } from './EmptySlot';
import { getOutlineProps } from './outline';
import { categoryColors } from '../../../infrastructure/theme';
import { getPalette } from '../../parts/illustrations/palettes';

const TOP_LEFT_CORNER = { x: 32, y: 34, rx: 8 };
const BOUNDS_BY_FORM_FACTOR = {
  // Larger than the real 170 × 170 mm, because the memory and the GPU have fixed positions.
  'Mini-ITX': { ...TOP_LEFT_CORNER, width: 228, height: 186 },
  microATX: { ...TOP_LEFT_CORNER, width: 244, height: 244 },
  ATX: { ...TOP_LEFT_CORNER, width: 244, height: 305 },
  'E-ATX': { ...TOP_LEFT_CORNER, width: 277, height: 305 },
};

export function MotherboardLayer({ item, result }) {
  if (!item) {
    return <EmptySlot bounds={BOUNDS_BY_FORM_FACTOR.ATX} />;
  }
  const palette = getPalette(item.part.color);
  const bounds = BOUNDS_BY_FORM_FACTOR[item.part.specs.formFactor];
  return (
    <>
      <Rect {...bounds} fill={palette.body} {...getOutlineProps(result, palette.edge)} />
      <Rect x={40} y={44} width={28} height={132} rx={5} fill={palette.blade} />
      <Rect x={51} y={60} width={6} height={100} rx={3} fill={categoryColors.motherboard} />
    </>
  );
}
