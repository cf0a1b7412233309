// CommonJS, because both Node and Jest load it.
const { createServer } = require('node:http');

const catalogSnapshot = require('../assets/catalog.json');

const UPDATED_PART_COUNT = 11;

/** The version after the snapshot's: it restamps the first parts, with their values unchanged, and removes the last. */
function createFixedResponse({ version, parts }) {
  const newestUpdateMs = Math.max(...parts.map((part) => Date.parse(part.updatedAt)));
  const updatedAt = new Date(newestUpdateMs + 1000).toISOString();
  return {
    version: version + 1,
    removedIds: [parts.at(-1).id],
    parts: parts.slice(0, UPDATED_PART_COUNT).map((part) => ({ ...part, updatedAt })),
  };
}

const FIXED_RESPONSE = createFixedResponse(catalogSnapshot);
const MALFORMED_RESPONSE = { ...FIXED_RESPONSE, parts: [...FIXED_RESPONSE.parts, { id: 'cpu-without-fields' }] };

function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

const HANDLERS_BY_MODE = {
  fixed: (response) => sendJson(response, 200, FIXED_RESPONSE),
  delayed: (response, delayMs) => {
    const timer = setTimeout(() => sendJson(response, 200, FIXED_RESPONSE), delayMs);
    response.on('close', () => clearTimeout(timer));
  },
  500: (response) => sendJson(response, 500, { detail: 'Internal Server Error' }),
  dropped: (response) => response.destroy(),
  malformed: (response) => sendJson(response, 200, MALFORMED_RESPONSE),
};

function createFakeCatalogServer({ mode, delayMs }) {
  if (!Object.hasOwn(HANDLERS_BY_MODE, mode)) {
    throw new Error(`Unknown mode "${mode}". Use one of: ${Object.keys(HANDLERS_BY_MODE).join(', ')}.`);
  }

  return createServer((request, response) => {
    const [pathname] = request.url.split('?');
    if (pathname === '/catalog/parts') {
      HANDLERS_BY_MODE[mode](response, delayMs);
    } else {
      sendJson(response, 404, { detail: 'Not Found' });
    }
  });
}

module.exports = { createFakeCatalogServer, FIXED_RESPONSE };
