import { memo } from 'react';

import { CaseIllustration } from './CaseIllustration';
import { CoolerIllustration } from './CoolerIllustration';
import { CpuIllustration } from './CpuIllustration';
import { GpuIllustration } from './GpuIllustration';
import { MemoryIllustration } from './MemoryIllustration';
import { MotherboardIllustration } from './MotherboardIllustration';
import { getPartPalette } from './palettes';
import { PsuIllustration } from './PsuIllustration';
import { Canvas } from './shapes/Canvas';
import { StorageIllustration } from './StorageIllustration';

const ILLUSTRATIONS_BY_CATEGORY = {
  cpu: CpuIllustration,
  motherboard: MotherboardIllustration,
  memory: MemoryIllustration,
  gpu: GpuIllustration,
  storage: StorageIllustration,
  psu: PsuIllustration,
  case: CaseIllustration,
  cooler: CoolerIllustration,
};

/** Draws `part` from its specs and color, at an aspect ratio of 4:3. */
export const PartIllustration = memo(function PartIllustration({ part, width, accessibilityLabel }) {
  const Illustration = ILLUSTRATIONS_BY_CATEGORY[part.category];
  return (
    <Canvas viewBoxWidth={120} viewBoxHeight={90} width={width} accessibilityLabel={accessibilityLabel}>
      <Illustration specs={part.specs} palette={getPartPalette(part)} />
    </Canvas>
  );
});
