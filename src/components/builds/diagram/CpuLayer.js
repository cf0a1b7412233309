import { Rect } from 'react-native-svg';

import { EmptySlot } from './EmptySlot';
import { getOutlineProps } from './outline';
import { materialColors } from '../../parts/illustrations/palettes';

const CPU_BOUNDS = { x: 110, y: 82, width: 56, height: 56, rx: 7 };

/** A cooler hides the CPU, unless the CPU has a problem: then it is drawn on top of the cooler. */
export function CpuLayer({ item, result, hasCooler }) {
  if (hasCooler && !result) {
    return null;
  }
  if (!item) {
    return <EmptySlot bounds={CPU_BOUNDS} />;
  }
  return <Rect {...CPU_BOUNDS} fill={materialColors.metal} {...getOutlineProps(result, materialColors.metalEdge)} />;
}
