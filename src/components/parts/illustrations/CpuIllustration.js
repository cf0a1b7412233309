import { Path, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { Label } from './shapes/Label';
import { RepeatedRect } from './shapes/RepeatedRect';
import { categoryColors } from '../../../infrastructure/theme';

const CAPACITOR_ROW = { count: 6, x: 39, stepX: 7.6, width: 4, height: 2, fill: materialColors.contact };

export function CpuIllustration({ specs }) {
  return (
    <>
      <Rect
        x={27}
        y={12}
        width={66}
        height={66}
        rx={4}
        fill={materialColors.circuitBoard}
        stroke={materialColors.circuitBoardEdge}
      />
      <RepeatedRect {...CAPACITOR_ROW} y={14} />
      <RepeatedRect {...CAPACITOR_ROW} y={74} />
      <Path d="M29.5 75.5v-5l5 5Z" fill={materialColors.contact} />
      <HeatSpreader cores={specs.cores} socket={specs.socket} />
    </>
  );
}

function HeatSpreader({ cores, socket }) {
  return (
    <>
      <Rect x={30.5} y={35} width={59} height={20} rx={2} fill={materialColors.darkMetal} />
      <Rect x={34} y={19} width={52} height={52} rx={5} fill={materialColors.metal} stroke={materialColors.metalEdge} />
      <Path d="M39 19h30L34 58V24a5 5 0 0 1 5-5Z" fill={materialColors.reflection} fillOpacity={0.18} />
      <Label text={`${cores}C`} x={60} y={47} fontSize={17} maxWidth={46} fill={materialColors.engraving} />
      <Label text={socket} x={60} y={58} fontSize={7.5} maxWidth={46} fill={materialColors.faintEngraving} />
      <Rect x={52} y={62} width={16} height={2} rx={1} fill={categoryColors.cpu} />
    </>
  );
}
