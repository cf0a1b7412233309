import { G, Path, Rect } from 'react-native-svg';

import { materialColors } from './palettes';
import { Fans } from './shapes/Fans';
import { Housing } from './shapes/Housing';
import { createRectPath, repeatPath } from './shapes/paths';
import { RepeatedRect } from './shapes/RepeatedRect';
import { categoryColors } from '../../../infrastructure/theme';

const DEFAULT_FAN_COUNT = 2;
const MAX_FAN_COUNT = 4;
const NOTCH_INDEX = 3;
const PINS_PATH = repeatPath(15, (index) =>
  index === NOTCH_INDEX ? '' : createRectPath({ x: 8 + index * 2.4, y: 0, width: 1.7, height: 4.5 }),
);

export function GpuIllustration({ specs, palette }) {
  const fanCount = Math.min(specs.fanCount ?? DEFAULT_FAN_COUNT, MAX_FAN_COUNT);
  return fanCount === 0 ? <FanlessCard palette={palette} /> : <FanCooledCard fanCount={fanCount} palette={palette} />;
}

function FanCooledCard({ fanCount, palette }) {
  const fanDiameter = Math.min(38, 96 / fanCount);
  const height = fanDiameter + 7;
  return (
    <ExpansionCard width={fanCount * fanDiameter + 9} height={height} palette={palette}>
      <Fans
        count={fanCount}
        cx={4.5 + fanDiameter / 2}
        cy={height / 2}
        r={fanDiameter / 2 - 1}
        stepX={fanDiameter}
        palette={palette}
        ringColor={categoryColors.gpu}
      />
    </ExpansionCard>
  );
}

function FanlessCard({ palette }) {
  return (
    <ExpansionCard width={76} height={42} palette={palette}>
      <Rect x={6} y={4.5} width={64} height={2.4} rx={1.2} fill={categoryColors.gpu} />
      <Rect x={4} y={10} width={68} height={28} rx={2} fill={materialColors.sticker} />
      <RepeatedRect
        count={15}
        x={6.2}
        y={12}
        stepX={4.4}
        width={2}
        height={24}
        rx={1}
        fill={materialColors.darkMetal}
      />
    </ExpansionCard>
  );
}

function ExpansionCard({ width, height, palette, children }) {
  const bracketPath = `M-6 -4h4.5v${height + 12}`;
  return (
    <G transform={`translate(${62 - width / 2} ${43 - height / 2})`}>
      <Path d={PINS_PATH} transform={`translate(0 ${height})`} fill={materialColors.contact} />
      <Path
        d={bracketPath}
        fill="none"
        stroke={materialColors.metal}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Housing width={width} height={height} rx={4} palette={palette} />
      {children}
    </G>
  );
}
