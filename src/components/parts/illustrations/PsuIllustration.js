import { Path, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { Fans } from './shapes/Fans';
import { Housing } from './shapes/Housing';
import { Label } from './shapes/Label';
import { createCirclePath, repeatPath } from './shapes/paths';
import { categoryColors } from '../../../infrastructure/theme';

const GRILLE_PATH = repeatPath(3, (index) => createCirclePath({ cx: 60, cy: 37, r: 11 + index * 5 }));

export function PsuIllustration({ specs, palette }) {
  return (
    <>
      <Housing x={25} y={7} width={70} height={76} rx={5} palette={palette} />
      <Fans cx={60} cy={37} r={26} palette={palette} ringColor={categoryColors.psu} />
      <Path d={GRILLE_PATH} fill="none" stroke={materialColors.metal} strokeWidth={0.5} strokeOpacity={0.6} />
      <Rect x={31} y={67} width={58} height={12} rx={2} fill={materialColors.sticker} />
      <Label text={`${specs.wattage}W`} x={60} y={76.6} fontSize={10} maxWidth={54} fill={categoryColors.psu} />
    </>
  );
}
