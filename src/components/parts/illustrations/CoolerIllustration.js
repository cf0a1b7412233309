import { Circle, Path, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { getRadiatorFanCount } from './radiator';
import { Fans } from './shapes/Fans';
import { Housing } from './shapes/Housing';
import { repeatPath } from './shapes/paths';
import { RepeatedRect } from './shapes/RepeatedRect';
import { categoryColors } from '../../../infrastructure/theme';

const HEAT_PIPES_PATH = repeatPath(4, (index) => `M${42 + index * 12} 7v60q0 8 ${(1.5 - index) * 6} 12`);
const FINS = { count: 17, x: 26, y: 13, stepY: 3.1, width: 68, height: 1.6, rx: 0.8 };

export function CoolerIllustration({ specs, palette }) {
  if (specs.type === 'AIO') {
    return <LiquidCooler fanCount={getRadiatorFanCount(specs.radiatorSizeMm)} palette={palette} />;
  }
  return <AirCooler palette={palette} />;
}

function AirCooler({ palette }) {
  return (
    <>
      <Path d={HEAT_PIPES_PATH} fill="none" stroke={materialColors.copper} strokeWidth={3} strokeLinecap="round" />
      <RepeatedRect {...FINS} fill={materialColors.darkMetal} />
      <Rect x={45} y={78} width={30} height={6} rx={1.5} fill={materialColors.metal} />
      <Housing x={32} y={10} width={56} height={56} rx={7} palette={palette} />
      <Fans cx={60} cy={38} r={25.5} palette={palette} ringColor={categoryColors.cooler} />
    </>
  );
}

function LiquidCooler({ fanCount, palette }) {
  const width = fanCount * 32 + 10;
  const left = 60 - width / 2;
  const right = left + width;
  const tubesPath = `M${right - 5} 42Q${right - 3} 70 68 68M${right - 10} 42Q${right - 9} 63 68 62`;

  return (
    <>
      <Path d={tubesPath} fill="none" stroke={palette.blade} strokeWidth={3} />
      <Housing x={left} y={8} width={width} height={35} rx={3} palette={palette} />
      <Fans
        count={fanCount}
        cx={left + 21}
        cy={25.5}
        r={15}
        stepX={32}
        palette={palette}
        ringColor={categoryColors.cooler}
      />
      <Housing x={38} y={50} width={32} height={32} rx={9} palette={palette} />
      <Circle cx={54} cy={66} r={10} fill={materialColors.sticker} stroke={categoryColors.cooler} strokeWidth={2} />
    </>
  );
}
