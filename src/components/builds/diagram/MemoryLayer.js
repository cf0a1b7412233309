import { Rect } from 'react-native-svg';

import { EmptySlot } from './EmptySlot';
import { getOutlineProps } from './outline';
import { categoryColors } from '../../../infrastructure/theme';
import { RepeatedRect } from '../../parts/illustrations/shapes/RepeatedRect';

const MAX_MODULE_COUNT = 4;
const EMPTY_BOUNDS = { x: 208, y: 54, width: 42, height: 116, rx: 8 };
const MODULE_BOUNDS = { x: 211, y: 56, width: 10, height: 112, rx: 5 };
const OUTLINE_PADDING = 7;

export function MemoryLayer({ item, result }) {
  if (!item) {
    return <EmptySlot bounds={EMPTY_BOUNDS} />;
  }
  const moduleCount = Math.min(item.part.specs.modules * item.quantity, MAX_MODULE_COUNT);
  // Two modules go in every other slot.
  const stepX = moduleCount === 2 ? 26 : 14;

  return (
    <>
      <RepeatedRect {...MODULE_BOUNDS} count={moduleCount} stepX={stepX} fill={categoryColors.memory} />
      {result && (
        <Rect
          x={MODULE_BOUNDS.x - OUTLINE_PADDING}
          y={MODULE_BOUNDS.y - OUTLINE_PADDING}
          width={(moduleCount - 1) * stepX + MODULE_BOUNDS.width + 2 * OUTLINE_PADDING}
          height={MODULE_BOUNDS.height + 2 * OUTLINE_PADDING}
          rx={10}
          fill="none"
          {...getOutlineProps(result)}
        />
      )}
    </>
  );
}
