import { Path, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { Fans } from './shapes/Fans';
import { Housing } from './shapes/Housing';
import { RepeatedRect } from './shapes/RepeatedRect';
import { categoryColors } from '../../../infrastructure/theme';

const FEET = { count: 2, x: 30, y: 80, stepX: 50, width: 10, height: 4, rx: 1 };
const VENTS = { count: 10, x: 31, y: 70, stepX: 4, width: 1.6, height: 6, rx: 0.8 };

export function CaseIllustration({ palette }) {
  return (
    <>
      <RepeatedRect {...FEET} fill={palette.blade} />
      <Housing x={24} y={7} width={72} height={74} rx={5} palette={palette} />
      <Rect x={28} y={11} width={64} height={54} rx={2.5} fill={materialColors.caseInterior} />
      <Rect x={32} y={15} width={35} height={45} rx={1.5} fill={materialColors.caseTray} />
      <Fans count={3} cx={81} cy={21} r={8} stepY={17} palette={palette} ringColor={categoryColors.case} />
      <Path d="M30 11h32L28 56V13Z" fill={materialColors.reflection} fillOpacity={0.06} />
      <RepeatedRect {...VENTS} fill={palette.recess} />
    </>
  );
}
