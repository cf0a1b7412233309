import { CATEGORIES } from '../catalog/categories';

const CORE_SLOTS = ['cpu', 'motherboard', 'memory', 'psu', 'case'];
const QUANTITY_KEYS = { memory: 'memoryQuantity', gpu: 'gpuQuantity' };

/** Returns the parts of `items` by slot, as every rule takes them. An empty slot is null. */
export function getBuildParts(items) {
  const parts = {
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
  };
  for (const { slot, part, quantity } of items) {
    if (slot === 'storage') {
      parts.drives.push(part);
    } else {
      parts[slot] = part;
    }
    if (slot in QUANTITY_KEYS) {
      parts[QUANTITY_KEYS[slot]] = quantity;
    }
  }
  return parts;
}

export function getFilledSlots(parts) {
  return CATEGORIES.filter((slot) => (slot === 'storage' ? parts.drives.length > 0 : parts[slot]));
}

export function hasCoreSlots(filledSlots) {
  return CORE_SLOTS.every((slot) => filledSlots.includes(slot));
}

export function hasCoreParts(parts) {
  return CORE_SLOTS.every((slot) => parts[slot]);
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

/** Returns `parts` with `part` at the address. Without a `quantity`, that of the replaced item carries over. */
export function putPart(parts, { slot, position, quantity }, part) {
  const nextParts = { ...parts };
  if (slot === 'storage') {
    nextParts.drives = [...parts.drives];
    nextParts.drives[position] = part;
  } else {
    nextParts[slot] = part;
  }
  if (quantity !== undefined && slot in QUANTITY_KEYS) {
    nextParts[QUANTITY_KEYS[slot]] = quantity;
  }
  return nextParts;
}
