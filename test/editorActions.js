import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from './partFactories';
import { openBuild, press, renderApp } from './renderApp';

export const BUILD_NAME = 'Desk PC';

/** Returns a compatible part for each slot. `replacements` maps a slot to another part, or to null for none. */
export function createCompleteParts(replacements = {}) {
  const partsBySlot = {
    cpu: createCpu(),
    motherboard: createMotherboard(),
    memory: createMemory(),
    gpu: createGpu(),
    storage: createStorage(),
    psu: createPsu(),
    case: createCase(),
    cooler: createCooler(),
    ...replacements,
  };
  return Object.values(partsBySlot).filter(Boolean);
}

/** Opens a saved build of `parts` in the editor. The catalog holds `parts` and `otherParts`. */
export async function renderEditor({ parts = [], otherParts = [], services, ...buildOptions } = {}) {
  const renderedServices = await renderApp({
    parts: [...new Set([...parts, ...otherParts])],
    builds: [{ name: BUILD_NAME, parts, ...buildOptions }],
    ...services,
  });
  await openBuild(BUILD_NAME);
  return renderedServices;
}

export async function fillSlot(slotTitle, part) {
  await press(`${slotTitle}: Choose…`);
  await press(`Choose ${part.name}`);
}

export async function pressMenuAction(name, actionTitle) {
  await press(`Actions for ${name}`);
  await press(actionTitle);
}

export async function replacePart(currentPart, newPart) {
  await pressMenuAction(currentPart.name, 'Replace');
  await press(`Choose ${newPart.name}`);
}
