import { startCatalogServer } from './catalogServerProcess.mjs';
import { getLanUrl } from './network.mjs';
import { runExpo } from './runExpo.mjs';

const port = Number(process.env.API_PORT || 8000);
const apiUrl = getLanUrl(port);

try {
  await startCatalogServer(port);
  console.log(`Catalog server: ${apiUrl}`);
} catch (error) {
  console.warn(`Starting the app without the catalog server. ${error.message}`);
}

await runExpo('.', { EXPO_PUBLIC_API_URL: apiUrl });
