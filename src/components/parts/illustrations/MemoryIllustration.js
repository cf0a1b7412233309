import { G, Path, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { Label } from './shapes/Label';
import { createRectPath, repeatPath } from './shapes/paths';
import { categoryColors } from '../../../infrastructure/theme';

const NOTCH_INDEX = 16;
const PINS_PATH = repeatPath(30, (index) =>
  index === NOTCH_INDEX ? '' : createRectPath({ x: 3.5 + index * 3, y: 23, width: 2, height: 4 }),
);
const STRIPES_PATH = repeatPath(4, (index) => `M${62 + index * 7} 18l5-10h3l-5 10Z`);

export function MemoryIllustration({ specs, palette }) {
  if (specs.modules === 1) {
    return <MemoryModule x={12} y={31} type={specs.type} palette={palette} />;
  }
  return (
    <>
      <MemoryModule x={16} y={15} type={specs.type} palette={palette} />
      <MemoryModule x={8} y={47} type={specs.type} palette={palette} />
    </>
  );
}

function MemoryModule({ x, y, type, palette }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={1} y={16} width={94} height={11} rx={1} fill={materialColors.circuitBoard} />
      <Path d={PINS_PATH} fill={materialColors.contact} />
      <Path d="M0 4l4-4h88l4 4v17H0Z" fill={palette.panel} stroke={palette.edge} strokeWidth={0.8} />
      <Rect x={6} y={1.5} width={84} height={2.4} rx={1.2} fill={categoryColors.memory} />
      <Path d={STRIPES_PATH} fill={palette.recess} fillOpacity={0.7} />
      <Label text={type} x={22} y={16.5} fontSize={9} maxWidth={36} fill={palette.label} />
    </G>
  );
}
