import partition from 'lodash/partition';
import { Circle, Rect } from 'react-native-svg';

import { FadeInGroup } from './FadeInGroup';
import { getOutlineProps } from './outline';
import { categoryColors } from '../../../infrastructure/theme';
import { materialColors } from '../../parts/illustrations/palettes';

const M2_POSITIONS = [
  { x: 78, y: 182 },
  { x: 170, y: 182 },
  { x: 78, y: 274 },
  { x: 170, y: 274 },
];
const DRIVE_CAGE_BOUNDS = { x: 206, y: 356, width: 236, height: 90, rx: 8 };
const DRIVE_BAY_POSITIONS = [
  { x: 214, y: 364 },
  { x: 329, y: 364 },
  { x: 214, y: 406 },
  { x: 329, y: 406 },
];

/** Draws NVMe drives on the motherboard, and SATA drives in a cage beside the PSU. */
export function StorageLayer({ items, result, isFadeEnabled }) {
  const [nvmeItems, sataItems] = partition(items, (item) => item.part.specs.kind === 'NVMe');
  const driveProps = { rx: 4, fill: materialColors.sticker, ...getOutlineProps(result, categoryColors.storage) };

  return (
    <>
      {nvmeItems.map(({ part }, index) => (
        <FadeInGroup key={`${index}:${part.id}`} isEnabled={isFadeEnabled}>
          <Rect {...M2_POSITIONS[index]} width={80} height={16} {...driveProps} />
        </FadeInGroup>
      ))}
      {sataItems.length > 0 && <Rect {...DRIVE_CAGE_BOUNDS} fill={materialColors.caseTray} />}
      {sataItems.map(({ part }, index) => (
        <FadeInGroup key={`${index}:${part.id}`} isEnabled={isFadeEnabled}>
          <SataDrive {...DRIVE_BAY_POSITIONS[index]} kind={part.specs.kind} driveProps={driveProps} />
        </FadeInGroup>
      ))}
    </>
  );
}

function SataDrive({ x, y, kind, driveProps }) {
  return (
    <>
      <Rect x={x} y={y} width={105} height={32} {...driveProps} />
      {kind === 'HDD' ? (
        <Circle cx={x + 22} cy={y + 16} r={7} fill="none" stroke={materialColors.metal} strokeWidth={8} />
      ) : (
        <Rect x={x + 13} y={y + 8} width={18} height={16} rx={2} fill={materialColors.metal} />
      )}
      <Rect x={x + 44} y={y + 13} width={48} height={6} rx={3} fill={categoryColors.storage} />
    </>
  );
}
