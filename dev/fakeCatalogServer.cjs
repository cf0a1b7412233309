// CommonJS, because both Node and Jest load it.
const { createServer } = require('node:http');

const FAKE_REVISION = 'fake-revision';

/** The version after the snapshot's, which removes its last part. */
function createFixedResponse({ version, parts }) {
  return { version: version + 1, revision: FAKE_REVISION, isFull: false, removedIds: [parts.at(-1).id], parts: [] };
}

function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

const HANDLERS_BY_MODE = {
  fixed: (response, { snapshot }) => sendJson(response, 200, createFixedResponse(snapshot)),
  // What a server answers after its database was restored.
  full: (response, { snapshot }) => sendJson(response, 200, { ...snapshot, revision: FAKE_REVISION, isFull: true }),
  delayed: (response, { snapshot, delayMs }) => {
    const timer = setTimeout(() => sendJson(response, 200, createFixedResponse(snapshot)), delayMs);
    response.on('close', () => clearTimeout(timer));
  },
  500: (response) => sendJson(response, 500, { detail: 'Internal Server Error' }),
  dropped: (response) => response.destroy(),
  malformed: (response, { snapshot }) => sendJson(response, 200, { ...createFixedResponse(snapshot), parts: [null] }),
};

function createFakeCatalogServer({ snapshot, mode, delayMs }) {
  if (!Object.hasOwn(HANDLERS_BY_MODE, mode)) {
    throw new Error(`Unknown mode "${mode}". Use one of: ${Object.keys(HANDLERS_BY_MODE).join(', ')}.`);
  }

  return createServer((request, response) => {
    const [pathname] = request.url.split('?');
    if (pathname === '/catalog/parts') {
      HANDLERS_BY_MODE[mode](response, { snapshot, delayMs });
    } else {
      sendJson(response, 404, { detail: 'Not Found' });
    }
  });
}

module.exports = { createFakeCatalogServer };
