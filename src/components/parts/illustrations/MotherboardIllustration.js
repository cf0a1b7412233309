import { G, Rect } from 'react-native-svg';

import { materialColors, platformColors } from './palettes';
import { Housing } from './shapes/Housing';
import { Label } from './shapes/Label';
import { RepeatedRect } from './shapes/RepeatedRect';

const LAYOUTS_BY_FORM_FACTOR = {
  'Mini-ITX': { width: 50, height: 50, extraSlotCount: 0 },
  microATX: { width: 66, height: 64, extraSlotCount: 1 },
  ATX: { width: 66, height: 84, extraSlotCount: 3 },
  'E-ATX': { width: 88, height: 84, extraSlotCount: 3 },
};
const MEMORY_SLOT = { y: 4, stepX: 4, width: 2.2, height: 26, rx: 1 };
const EXPANSION_SLOT = { x: 6, stepY: 10, width: 38, height: 3, rx: 1 };

export function MotherboardIllustration({ specs, palette }) {
  const { width, height, extraSlotCount } = LAYOUTS_BY_FORM_FACTOR[specs.formFactor];
  const isCompact = extraSlotCount === 0;
  const memorySlotCount = Math.min(specs.memorySlots, isCompact ? 2 : 4);
  const accentColor = specs.socket.startsWith('LGA') ? platformColors.intel : platformColors.amd;

  return (
    <G transform={`translate(${60 - width / 2} ${45 - height / 2})`}>
      <Housing width={width} height={height} rx={3} palette={palette} fill={palette.body} />
      <Rect x={2} y={3} width={9} height={28} rx={2} fill={palette.blade} />
      <Socket x={(width - 4 * memorySlotCount) / 2 - 6} palette={palette} />
      <RepeatedRect {...MEMORY_SLOT} count={memorySlotCount} x={width - 3 - 4 * memorySlotCount} fill={accentColor} />
      <Rect x={3} y={33} width={width - 6} height={14} rx={2} fill={materialColors.sticker} />
      <Label
        text={specs.chipset ?? specs.socket}
        x={width / 2}
        y={44.6}
        fontSize={13}
        maxWidth={42}
        fill={accentColor}
      />
      {!isCompact && (
        <>
          <RepeatedRect {...EXPANSION_SLOT} count={extraSlotCount} y={54} fill={materialColors.darkMetal} />
          <Rect x={48} y={51} width={width - 52} height={height - 55} rx={2} fill={palette.blade} />
        </>
      )}
    </G>
  );
}

function Socket({ x, palette }) {
  return (
    <>
      <Rect
        x={x}
        y={7}
        width={19}
        height={20}
        rx={2}
        fill={palette.recess}
        stroke={materialColors.metal}
        strokeWidth={1.4}
      />
      <Rect x={x + 5} y={12} width={9} height={10} rx={1} fill={materialColors.contact} />
    </>
  );
}
