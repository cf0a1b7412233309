import { readFileSync } from 'node:fs';

import { createFakeCatalogServer } from './fakeCatalogServer.cjs';
import { getLanUrl, listenOnLan } from './network.mjs';
import { runExpo } from './runExpo.mjs';

const snapshot = JSON.parse(readFileSync(new URL('../assets/catalog.json', import.meta.url), 'utf8'));
const port = Number(process.env.API_PORT || 8001);
const apiUrl = getLanUrl(port);
const mode = process.env.FAKE_CATALOG_MODE || 'fixed';
// Longer than the app's request timeout.
const delayMs = Number(process.env.FAKE_CATALOG_DELAY_MS || 12_000);

try {
  await listenOnLan(createFakeCatalogServer({ snapshot, mode, delayMs }), port);
  console.log(`Fake catalog server: ${apiUrl} (FAKE_CATALOG_MODE=${mode})`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

await runExpo('dev', { EXPO_PUBLIC_FAKE_API_URL: apiUrl });
