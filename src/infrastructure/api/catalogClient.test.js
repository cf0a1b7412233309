import omit from 'lodash/omit';

import { parseCatalogResponse } from './catalogClient';
import { createCpu, createMemory } from '../../../test/partFactories';
import { createCatalog } from '../../../test/storedDataFactories';

const cpu = createCpu();

test.each([
  ['an unknown category', { ...createCpu(), category: 'fan' }],
  ['an unknown required enum value', createMemory({ type: 'DDR9' })],
  ['an invalid price', createCpu({ priceJpy: -1 })],
])('skips a part with %s and keeps the others', async (_, part) => {
  const response = await parseCatalogResponse(createCatalog({ parts: [part, cpu] }));

  expect(response).toMatchObject({ parts: [cpu], skippedIds: [part.id] });
});

test.each([
  ['an unknown optional value as null', { ...cpu, color: 'pink' }, { ...cpu, color: null }],
  [
    'a missing optional spec as null',
    { ...cpu, specs: omit(cpu.specs, 'maxPowerW') },
    { ...cpu, specs: { ...cpu.specs, maxPowerW: null } },
  ],
  ['a part without its unknown fields', { ...cpu, weightG: 40 }, cpu],
])('reads %s', async (_, part, expectedPart) => {
  const response = await parseCatalogResponse(createCatalog({ parts: [part] }));

  expect(response.parts).toEqual([expectedPart]);
});

test.each([
  ['an HTML page', '<html></html>'],
  ['a body without a revision', omit(createCatalog(), 'revision')],
  ['a part without an id', createCatalog({ parts: [omit(cpu, 'id')] })],
])('rejects %s as malformed', async (_, body) => {
  await expect(parseCatalogResponse(body)).rejects.toMatchObject({ kind: 'malformed' });
});
