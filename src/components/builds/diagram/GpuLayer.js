import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { G, Rect } from 'react-native-svg';

import { EmptySlot } from './EmptySlot';
import { getOutlineProps } from './outline';
import { categoryColors } from '../../../infrastructure/theme';
import { getPalette } from '../../parts/illustrations/palettes';
import { RepeatedRect } from '../../parts/illustrations/shapes/RepeatedRect';

const GPU_BOUNDS = { x: 22, y: 208, width: 280, height: 58, rx: 8 };
// Leaves room for the lower M.2 drives between two cards.
const CARD_STEP_Y = 84;
const MIN_LENGTH_MM = 100;
const MAX_LENGTH_MM = 428;
const FINS = { x: 38, y: 232, stepX: 9, width: 4, height: 24 };

export function GpuLayer({ item, result }) {
  if (!item) {
    return <EmptySlot bounds={GPU_BOUNDS} />;
  }
  const palette = getPalette(item.part.color);
  const lengthMm = clamp(item.part.specs.lengthMm, MIN_LENGTH_MM, MAX_LENGTH_MM);
  return times(item.quantity, (index) => (
    <G key={index} transform={`translate(0 ${index * CARD_STEP_Y})`}>
      <Rect {...GPU_BOUNDS} width={lengthMm} fill={palette.panel} {...getOutlineProps(result, palette.edge)} />
      <RepeatedRect {...FINS} count={Math.floor((lengthMm - 28) / FINS.stepX)} fill={palette.recess} />
      <Rect x={38} y={217} width={lengthMm - 32} height={6} rx={3} fill={categoryColors.gpu} />
    </G>
  ));
}
