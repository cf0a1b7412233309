import { CATEGORIES } from '../catalog/categories';

const CORE_SLOTS = ['cpu', 'motherboard', 'memory', 'psu', 'case'];
const QUANTITY_KEYS = { memory: 'memoryQuantity', gpu: 'gpuQuantity' };

/**
 * Returns the parts of `items` by slot, as every rule takes them. An empty slot is null. `uncheckedSlots` are those for
 * which one of `otherItems` names a part without specs.
 */
export function getBuildParts(items, otherItems = []) {
  const partsBySlot = {
    cpu: null,
    motherboard: null,
    memory: null,
    memoryQuantity: 1,
    gpu: null,
    gpuQuantity: 1,
    drives: [],
    psu: null,
    case: null,
    cooler: null,
    uncheckedSlots: otherItems.map(({ uncheckedCategory }) => uncheckedCategory).filter(Boolean),
  };
  for (const { slot, part, quantity } of items) {
    if (slot === 'storage') {
      partsBySlot.drives.push(part);
    } else {
      partsBySlot[slot] = part;
    }
    if (slot in QUANTITY_KEYS) {
      partsBySlot[QUANTITY_KEYS[slot]] = quantity;
    }
  }
  return partsBySlot;
}

export function getFilledSlots(partsBySlot) {
  return CATEGORIES.filter((slot) => (slot === 'storage' ? partsBySlot.drives.length > 0 : partsBySlot[slot]));
}

export function hasCoreSlots(filledSlots) {
  return CORE_SLOTS.every((slot) => filledSlots.includes(slot));
}

export function hasCoreParts(partsBySlot) {
  return hasCoreSlots(getFilledSlots(partsBySlot));
}

export function countModules({ memory, memoryQuantity }) {
  return memory ? memory.specs.modules * memoryQuantity : 0;
}

export function isNvmeDrive(drive) {
  return drive.specs.kind === 'NVMe';
}

export function isSataDrive(drive) {
  return !isNvmeDrive(drive);
}

export function isHdd(drive) {
  return drive.specs.kind === 'HDD';
}

/** Returns `partsBySlot` with `part` at the address. Without a `quantity`, that of the replaced item carries over. */
export function putPart(partsBySlot, { slot, position, quantity }, part) {
  const nextPartsBySlot = { ...partsBySlot };
  if (slot === 'storage') {
    nextPartsBySlot.drives = [...partsBySlot.drives];
    nextPartsBySlot.drives[position] = part;
  } else {
    nextPartsBySlot[slot] = part;
  }
  if (quantity !== undefined && slot in QUANTITY_KEYS) {
    nextPartsBySlot[QUANTITY_KEYS[slot]] = quantity;
  }
  return nextPartsBySlot;
}
