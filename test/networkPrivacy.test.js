import axios from 'axios';

import { createCpu } from './partFactories';
import { openBuild, openTab, pressControl, renderApp } from './renderApp';
import { createCatalog } from './storedDataFactories';
import { createCatalogClient } from '../src/infrastructure/api/catalogClient';

const cpu = createCpu({ name: 'Saved CPU', updatedAt: '2027-01-02T00:00:00Z' });
const sendAxiosRequest = jest.fn(async () => ({ status: 200, data: createCatalog() }));
const callNetworkGlobal = jest.fn();

beforeAll(() => {
  axios.defaults.adapter = sendAxiosRequest;
  Object.assign(globalThis, {
    fetch: callNetworkGlobal,
    XMLHttpRequest: callNetworkGlobal,
    WebSocket: callNetworkGlobal,
  });
});

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp({
    parts: [cpu],
    builds: ['First', 'Second'].map((name) => ({ name, parts: [cpu], inCompare: true })),
    catalogClient: createCatalogClient({ baseUrl: 'https://catalog.invalid' }),
  });
});

test('the catalog call is the only network request of a visit to every tab', async () => {
  await openTab('Parts');
  await pressControl(/Saved CPU/);
  await pressControl('Back');
  await openTab('Compare');
  await openTab('Settings');
  await pressControl('Export a backup');
  await pressControl('About Kumiki');
  await pressControl('Back');
  await openBuild('First');
  await pressControl('Share');

  expect(sendAxiosRequest).toHaveBeenCalledTimes(1);
  expect(callNetworkGlobal).not.toHaveBeenCalled();
});

test('the catalog call carries only the catalog’s cursor and revision', () => {
  const [request] = sendAxiosRequest.mock.lastCall;

  expect(axios.getUri(request)).toBe(
    'https://catalog.invalid/catalog/parts?updatedAfter=2027-01-02T00:00:00Z&includeUnpriced=true&revision=revision-1',
  );
  expect(Object.keys(request.headers.toJSON())).toEqual(['Accept']);
  expect(request).toMatchObject({ method: 'get', data: undefined, withCredentials: false });
});
