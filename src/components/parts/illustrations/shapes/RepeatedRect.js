import { memo } from 'react';
import { Path } from 'react-native-svg';

import { createRectPath, repeatPath } from './paths';

/** Draws `count` equal rectangles as one Path, each offset from the previous one by `stepX` and `stepY`. */
export const RepeatedRect = memo(function RepeatedRect({
  count,
  x,
  y,
  stepX = 0,
  stepY = 0,
  width,
  height,
  rx,
  ...pathProps
}) {
  const pathData = repeatPath(count, (index) =>
    createRectPath({ x: x + index * stepX, y: y + index * stepY, width, height, rx }),
  );
  return <Path d={pathData} {...pathProps} />;
});
