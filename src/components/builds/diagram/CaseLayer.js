import { Path, Rect } from 'react-native-svg';

import { EmptySlot } from './EmptySlot';
import { getOutlineProps } from './outline';
import { colors } from '../../../infrastructure/theme';
import { getPalette, materialColors } from '../../parts/illustrations/palettes';
import { Fans } from '../../parts/illustrations/shapes/Fans';
import { RepeatedRect } from '../../parts/illustrations/shapes/RepeatedRect';

const CASE_BOUNDS = { x: 4, y: 4, width: 462, height: 462, rx: 22 };
const FEET = { count: 2, x: 36, y: 462, stepX: 338, width: 60, height: 16, rx: 5 };
const PSU_SHROUD = { x: 18, y: 350, width: 434, height: 102, rx: 10 };
const VENTS = { count: 14, x: 226, y: 380, stepX: 15, width: 6, height: 44, rx: 3 };

export function CaseLayer({ item, result }) {
  if (!item) {
    return <EmptySlot bounds={CASE_BOUNDS} />;
  }
  const palette = getPalette(item.part.color);
  return (
    <>
      <RepeatedRect {...FEET} fill={palette.blade} />
      <Rect {...CASE_BOUNDS} fill={palette.panel} {...getOutlineProps(result, palette.edge)} />
      <Rect x={18} y={18} width={434} height={434} rx={12} fill={materialColors.caseInterior} />
      <Fans count={3} cx={396} cy={96} r={46} stepY={99} palette={palette} ringColor={colors.accent} />
      <Rect {...PSU_SHROUD} fill={palette.body} />
      <RepeatedRect {...VENTS} fill={palette.recess} />
    </>
  );
}

export function GlassReflection() {
  return <Path d="M30 18h230L18 330V30Z" fill={materialColors.reflection} fillOpacity={0.035} />;
}
