import { Circle, Path, Rect } from 'react-native-svg';

import { getOutlineProps } from './outline';
import { categoryColors } from '../../../infrastructure/theme';
import { getPalette, materialColors } from '../../parts/illustrations/palettes';
import { getRadiatorFanCount } from '../../parts/illustrations/radiator';
import { Fans } from '../../parts/illustrations/shapes/Fans';
import { RepeatedRect } from '../../parts/illustrations/shapes/RepeatedRect';

const SOCKET_CENTER = { cx: 138, cy: 110 };
const TUBES_PATH = 'M100 102Q88 100 90 44M100 120Q72 118 76 44';
const RADIATOR_FAN_WIDTH = 120;
const FINS_PER_FAN = 12;
const RADIATOR_FINS = { x: 59, y: 21, stepX: RADIATOR_FAN_WIDTH / FINS_PER_FAN, width: 4, height: 12 };
const RADIATOR_FAN_LIGHTS = { x: 62, y: 37, stepX: RADIATOR_FAN_WIDTH, width: 108, height: 6, rx: 3 };

export function CoolerLayer({ item, result }) {
  if (!item) {
    return null;
  }
  const { color, specs } = item.part;
  const palette = getPalette(color);
  const housingProps = { fill: palette.panel, ...getOutlineProps(result, palette.edge) };

  if (specs.type === 'AIO') {
    return (
      <LiquidCooler
        fanCount={getRadiatorFanCount(specs.radiatorSizeMm)}
        palette={palette}
        housingProps={housingProps}
      />
    );
  }
  return (
    <>
      <Rect x={78} y={50} width={120} height={120} rx={8} {...housingProps} />
      <Fans {...SOCKET_CENTER} r={55} palette={palette} ringColor={categoryColors.cooler} />
    </>
  );
}

function LiquidCooler({ fanCount, palette, housingProps }) {
  return (
    <>
      <Path d={TUBES_PATH} fill="none" stroke={materialColors.darkMetal} strokeWidth={9} />
      <Rect x={44} y={16} width={fanCount * RADIATOR_FAN_WIDTH + 24} height={32} rx={6} {...housingProps} />
      <RepeatedRect {...RADIATOR_FINS} count={fanCount * FINS_PER_FAN} fill={palette.recess} />
      <RepeatedRect {...RADIATOR_FAN_LIGHTS} count={fanCount} fill={categoryColors.cooler} />
      <Rect x={96} y={68} width={84} height={84} rx={24} {...housingProps} />
      <Circle {...SOCKET_CENTER} r={26} fill={materialColors.sticker} stroke={categoryColors.cooler} strokeWidth={6} />
    </>
  );
}
