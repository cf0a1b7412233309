import keyBy from 'lodash/keyBy';
import { memo, useState } from 'react';

import { CaseLayer, GlassReflection } from './CaseLayer';
import { CoolerLayer } from './CoolerLayer';
import { CpuLayer } from './CpuLayer';
import { FadeInGroup } from './FadeInGroup';
import { GpuLayer } from './GpuLayer';
import { MemoryLayer } from './MemoryLayer';
import { MotherboardLayer } from './MotherboardLayer';
import { PsuLayer } from './PsuLayer';
import { StorageLayer } from './StorageLayer';
import { Canvas } from '../../parts/illustrations/shapes/Canvas';

const CASE_ONLY_ITEMS = [{ slot: 'case', part: { color: 'black' } }];

/**
 * Draws a build through its side panel. One unit of the viewBox is one millimeter.
 * `slotResults` maps a slot to 'fail' or 'warn'. With `isAnimated`, a part added after the first render fades in.
 */
export const BuildDiagram = memo(function BuildDiagram({
  items,
  slotResults = {},
  width,
  accessibilityLabel,
  isAnimated = false,
}) {
  const [initialItems] = useState(items);
  const isFadeEnabled = isAnimated && items !== initialItems;
  const itemsBySlot = keyBy(items, 'slot');
  const storageItems = items.filter((item) => item.slot === 'storage');

  function renderLayer(slot, Layer, layerProps) {
    const item = itemsBySlot[slot];
    // A new key restarts the fade. A recycled list row keeps its key, and with it its native views.
    const key = isAnimated && item ? `${slot}:${item.part.id}` : slot;
    return (
      <FadeInGroup key={key} isEnabled={isFadeEnabled}>
        <Layer item={item} result={slotResults[slot]} {...layerProps} />
      </FadeInGroup>
    );
  }

  return (
    <Canvas viewBoxWidth={470} viewBoxHeight={480} width={width} accessibilityLabel={accessibilityLabel}>
      {renderLayer('case', CaseLayer)}
      {renderLayer('motherboard', MotherboardLayer)}
      {renderLayer('cooler', CoolerLayer)}
      {renderLayer('cpu', CpuLayer, { hasCooler: 'cooler' in itemsBySlot })}
      {renderLayer('memory', MemoryLayer)}
      {renderLayer('gpu', GpuLayer)}
      {renderLayer('psu', PsuLayer)}
      <StorageLayer items={storageItems} result={slotResults.storage} isFadeEnabled={isFadeEnabled} />
      {itemsBySlot.case && <GlassReflection />}
    </Canvas>
  );
});

export function EmptyCaseDiagram({ width }) {
  return <BuildDiagram items={CASE_ONLY_ITEMS} width={width} />;
}
