import clamp from 'lodash/clamp';
import { G, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { Housing } from './shapes/Housing';
import { RepeatedRect } from './shapes/RepeatedRect';
import { categoryColors } from '../../../infrastructure/theme';

const LAYOUTS_BY_FORM_FACTOR = {
  'Mini-ITX': { height: 56, extraSlotCount: 0 },
  microATX: { height: 66, extraSlotCount: 1 },
  ATX: { height: 80, extraSlotCount: 2 },
  'E-ATX': { height: 80, extraSlotCount: 2 },
};
const MEMORY_SLOT = { y: 4, stepX: 8, width: 2.4, height: 35, rx: 1 };

export function MotherboardIllustration({ specs, palette }) {
  const { height, extraSlotCount } = LAYOUTS_BY_FORM_FACTOR[specs.formFactor];
  const memorySlotPairCount = clamp(Math.ceil(specs.memorySlots / 2), 1, 2);

  return (
    <G transform={`translate(27 ${45 - height / 2})`}>
      <Housing width={66} height={height} rx={3} palette={palette} fill={palette.body} />
      <HeatSinks palette={palette} />
      <Connectors palette={palette} />
      <RepeatedRect {...MEMORY_SLOT} count={memorySlotPairCount} x={44} fill={palette.recess} />
      <RepeatedRect {...MEMORY_SLOT} count={memorySlotPairCount} x={48} fill={categoryColors.motherboard} />
      {extraSlotCount > 0 && (
        <>
          <RepeatedRect
            count={extraSlotCount}
            x={8}
            y={58.5}
            stepY={10}
            width={34}
            height={3}
            rx={1}
            fill={palette.recess}
          />
          <Rect x={47} y={47} width={15} height={height - 53} rx={2} fill={palette.blade} />
        </>
      )}
    </G>
  );
}

function HeatSinks({ palette }) {
  return (
    <>
      <Rect x={2} y={3} width={12} height={36} rx={2} fill={palette.blade} />
      <Rect x={7} y={8} width={2} height={26} rx={1} fill={categoryColors.motherboard} />
      <Rect x={17} y={3} width={23} height={6} rx={1.5} fill={palette.blade} />
      <Rect x={15} y={41} width={30} height={4} rx={1} fill={palette.blade} />
    </>
  );
}

function Connectors({ palette }) {
  return (
    <>
      <Rect
        x={19}
        y={14}
        width={19}
        height={20}
        rx={2}
        fill={palette.recess}
        stroke={materialColors.metal}
        strokeWidth={1.4}
      />
      <Rect x={24} y={19} width={9} height={10} rx={1} fill={materialColors.contact} />
      <Rect x={61.5} y={13} width={3} height={17} rx={1} fill={palette.recess} />
      <Rect x={8} y={48.5} width={34} height={3} rx={1} fill={materialColors.metal} />
    </>
  );
}
