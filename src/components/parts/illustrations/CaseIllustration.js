import { G, Path, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { Fans } from './shapes/Fans';
import { Housing } from './shapes/Housing';
import { RepeatedRect } from './shapes/RepeatedRect';
import { getLargestFormFactor } from '../../../../redux/catalog/derivedSpecs';
import { categoryColors } from '../../../infrastructure/theme';

// By the largest motherboard that the case takes.
const LAYOUTS_BY_FORM_FACTOR = {
  'Mini-ITX': { width: 56, height: 36, fanCount: 1, shroudHeight: 0 },
  microATX: { width: 58, height: 58, fanCount: 2, shroudHeight: 11 },
  ATX: { width: 68, height: 76, fanCount: 3, shroudHeight: 14 },
  'E-ATX': { width: 92, height: 80, fanCount: 3, shroudHeight: 14 },
};
const FRAME_WIDTH = 5;
const FOOT = { width: 10, height: 4, rx: 1 };
const VENT = { stepX: 4, width: 1.6, height: 6, rx: 0.8 };

export function CaseIllustration({ specs, palette }) {
  const { width, height, fanCount, shroudHeight } = LAYOUTS_BY_FORM_FACTOR[getLargestFormFactor(specs)];
  const windowSize = { width: width - 2 * FRAME_WIDTH, height: height - 2 * FRAME_WIDTH - shroudHeight };

  return (
    <G transform={`translate(${60 - width / 2} ${43.5 - height / 2})`}>
      <RepeatedRect {...FOOT} count={2} x={6} y={height - 1} stepX={width - 22} fill={palette.blade} />
      <Housing width={width} height={height} rx={5} palette={palette} strokeWidth={2} />
      <SideWindow {...windowSize} fanCount={fanCount} palette={palette} />
      {shroudHeight > 0 && (
        <RepeatedRect {...VENT} count={Math.floor(width / 7)} x={7} y={height - shroudHeight} fill={palette.recess} />
      )}
    </G>
  );
}

function SideWindow({ width, height, fanCount, palette }) {
  const fanSize = (height - 2) / fanCount;

  return (
    <G transform={`translate(${FRAME_WIDTH} ${FRAME_WIDTH})`}>
      <Rect width={width} height={height} rx={2.5} fill={palette.recess} />
      <Rect x={3} y={3} width={width - fanSize - 7} height={height - 6} rx={1.5} fill={palette.body} />
      <Fans
        count={fanCount}
        cx={width - fanSize / 2 - 2}
        cy={1 + fanSize / 2}
        r={fanSize / 2 - 0.5}
        stepY={fanSize}
        palette={palette}
        ringColor={categoryColors.case}
      />
      <Path d={`M0 0h${width / 2}L0 ${height * 0.8}Z`} fill={materialColors.reflection} fillOpacity={0.06} />
    </G>
  );
}
