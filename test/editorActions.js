import { openBuild, pressControl, renderApp } from './renderApp';

export const BUILD_NAME = 'Desk PC';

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
  await pressControl(`${slotTitle}: Choose…`);
  await pressControl(`Choose ${part.name}`);
}

export async function pressMenuAction(name, actionTitle) {
  await pressControl(`Actions for ${name}`);
  await pressControl(actionTitle);
}

export async function replacePart(currentPart, newPart) {
  await pressMenuAction(currentPart.name, 'Replace');
  await pressControl(`Choose ${newPart.name}`);
}
