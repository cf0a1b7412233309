import round from 'lodash/round';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { getPalette, materialColors } from './palettes';
import { Housing } from './shapes/Housing';
import { Label } from './shapes/Label';
import { createRectPath, repeatPath } from './shapes/paths';
import { categoryColors } from '../../../infrastructure/theme';

const DRIVE_PALETTE = getPalette('black');
const NOTCH_INDEX = 6;
const M2_PINS_PATH = repeatPath(9, (index) =>
  index === NOTCH_INDEX ? '' : createRectPath({ x: 12, y: 33 + index * 2.8, width: 6, height: 1.8 }),
);
const DRIVES_BY_KIND = { NVMe: NvmeDrive, 'SATA SSD': SataSsd, HDD: HardDisk };

export function StorageIllustration({ specs }) {
  const Drive = DRIVES_BY_KIND[specs.kind];
  return <Drive labelText={getLabelText(specs)} />;
}

function getLabelText({ kind, capacityGb }) {
  if (!capacityGb) {
    return kind;
  }
  return capacityGb >= 1000 ? `${round(capacityGb / 1000, 1)}TB` : `${capacityGb}GB`;
}

function NvmeDrive({ labelText }) {
  return (
    <G transform="rotate(-22 60 45)">
      <Housing x={12} y={31} width={96} height={28} rx={2.5} palette={DRIVE_PALETTE} fill={DRIVE_PALETTE.body} />
      <Path d={M2_PINS_PATH} fill={materialColors.contact} />
      <Rect x={23} y={37} width={16} height={16} rx={1.5} fill={materialColors.metal} />
      <Sticker x={44} y={34.5} width={54} height={21} />
      <Label text={labelText} x={72} y={50} fontSize={13} maxWidth={46} fill={materialColors.stickerText} />
      <Path d="M108 41a4 4 0 0 0 0 8" fill={materialColors.sticker} stroke={materialColors.contact} strokeWidth={1.6} />
    </G>
  );
}

function SataSsd({ labelText }) {
  return (
    <>
      <Housing x={20} y={17} width={80} height={56} rx={5} palette={DRIVE_PALETTE} />
      <Sticker x={30} y={27} width={60} height={36} />
      <Label text={labelText} x={61} y={51} fontSize={16} maxWidth={52} fill={materialColors.stickerText} />
    </>
  );
}

function HardDisk({ labelText }) {
  return (
    <>
      <Housing x={32} y={7} width={56} height={76} rx={5} palette={DRIVE_PALETTE} />
      <Circle cx={60} cy={35} r={23} fill={materialColors.metal} />
      <Circle cx={60} cy={35} r={6} fill={DRIVE_PALETTE.edge} />
      <Path d="M43 70l22-24" stroke={categoryColors.storage} strokeWidth={3.5} strokeLinecap="round" />
      <Circle cx={43} cy={70} r={5.5} fill={categoryColors.storage} />
      <Label text={labelText} x={70} y={76} fontSize={10} maxWidth={30} fill={materialColors.stickerText} />
    </>
  );
}

function Sticker({ x, y, width, height }) {
  return (
    <>
      <Rect x={x} y={y} width={width} height={height} rx={2} fill={materialColors.sticker} />
      <Rect x={x} y={y} width={3} height={height} rx={1} fill={categoryColors.storage} />
    </>
  );
}
