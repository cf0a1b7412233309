import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { createCirclePath, repeatPath } from './paths';

// A fan is drawn at this radius and then scaled.
const BASE_RADIUS = 20;
const BLADE_COUNT = 9;

/** Returns relative path data that starts and ends at the fan's center. */
function createBladePath(bladeIndex) {
  const angle = (2 * Math.PI * bladeIndex) / BLADE_COUNT;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const rotatePoint = (x, y) => `${(x * cosine - y * sine).toFixed(3)} ${(x * sine + y * cosine).toFixed(3)}`;

  const leadingEdge = `c${rotatePoint(2, -6)} ${rotatePoint(7, -9)} ${rotatePoint(11, -8)}`;
  const tip = `l${rotatePoint(3.5, 4.5)}`;
  const trailingEdge = `c${rotatePoint(-4.5, -0.5)} ${rotatePoint(-8.5, 1.5)} ${rotatePoint(-11, 5.5)}`;
  return `m${rotatePoint(1, -5)}${leadingEdge}${tip}${trailingEdge}zm${rotatePoint(-1, 5)}`;
}

const BLADES_PATH = repeatPath(BLADE_COUNT, createBladePath);

/** Draws `count` fans with a fixed number of elements. The first is centered on `cx`, `cy`. */
export const Fans = memo(function Fans({ count = 1, cx, cy, r, stepX = 0, stepY = 0, palette, ringColor }) {
  const scale = r / BASE_RADIUS;
  const repeatPerFan = (createPath) =>
    repeatPath(count, (index) => createPath({ cx: (index * stepX) / scale, cy: (index * stepY) / scale }));
  const createCirclesPath = (radius) => repeatPerFan((center) => createCirclePath({ ...center, r: radius }));

  return (
    <G transform={`translate(${cx} ${cy}) scale(${scale})`}>
      <Path d={createCirclesPath(19.4)} fill={palette.recess} stroke={ringColor} strokeWidth={1.3} />
      <Path d={repeatPerFan((center) => `M${center.cx} ${center.cy}${BLADES_PATH}`)} fill={palette.blade} />
      <Path d={createCirclesPath(5.6)} fill={palette.panel} stroke={palette.edge} strokeWidth={0.6} />
      <Path d={createCirclesPath(1.6)} fill={ringColor} />
    </G>
  );
});
