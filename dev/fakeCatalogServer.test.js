/**
 * The presets mock the native network modules, so this file loads axios's Node build.
 * @jest-environment-options {"customExportConditions": ["node"]}
 */
import { once } from 'node:events';

import { createFakeCatalogServer } from './fakeCatalogServer.cjs';
import { createCatalogClient } from '../src/infrastructure/api/catalogClient';
import { createCpu, createGpu } from '../test/partFactories';
import { createCatalog } from '../test/storedDataFactories';

const snapshot = createCatalog({ parts: [createCpu(), createGpu()] });
const FIXED_RESPONSE = createCatalog({ version: 2, revision: 'fake-revision', removedIds: [snapshot.parts[1].id] });

async function fetchFromFakeServer({ mode, delayMs, timeoutMs }) {
  const server = createFakeCatalogServer({ snapshot, mode, delayMs });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createCatalogClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, timeoutMs });
  try {
    return await client.fetchCatalogChanges({ revision: snapshot.revision, updatedAfter: '2027-01-10T00:00:00Z' });
  } finally {
    await once(server.close(), 'close');
  }
}

describe('the catalog client against the fake server', () => {
  test('returns the fixed response', async () => {
    await expect(fetchFromFakeServer({ mode: 'fixed' })).resolves.toEqual(FIXED_RESPONSE);
  });

  test('returns the whole snapshot in mode full', async () => {
    await expect(fetchFromFakeServer({ mode: 'full' })).resolves.toMatchObject({ isFull: true, parts: snapshot.parts });
  });

  test('returns a response that is delayed by less than timeoutMs', async () => {
    await expect(fetchFromFakeServer({ mode: 'delayed', delayMs: 50 })).resolves.toEqual(FIXED_RESPONSE);
  });

  test('fails with kind=timeout when the response is delayed by more than timeoutMs', async () => {
    const request = fetchFromFakeServer({ mode: 'delayed', delayMs: 60_000, timeoutMs: 200 });

    await expect(request).rejects.toMatchObject({ kind: 'timeout' });
  });

  test.each([
    { mode: '500', kind: 'badStatus' },
    { mode: 'dropped', kind: 'network' },
    { mode: 'malformed', kind: 'malformed' },
  ])('fails with kind=$kind in mode $mode', async ({ mode, kind }) => {
    await expect(fetchFromFakeServer({ mode })).rejects.toMatchObject({ kind });
  });
});
