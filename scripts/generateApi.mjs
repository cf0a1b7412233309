import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { stripTypeScriptTypes } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createClient } from '@hey-api/openapi-ts';
import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { runPythonModule, SERVER_DIRECTORY } from './serverPython.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../src/infrastructure/api/generated');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function generateZodSchemas(openApiText) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kumiki-api-'));
  try {
    await createClient({
      input: JSON.parse(openApiText),
      output: { path: temporaryDirectory, header: null },
      plugins: [{ name: 'zod', dates: { offset: true }, requests: false, responses: false }],
      logs: { level: 'silent', file: false },
    });
    return stripTypeScriptTypes(await readFile(path.join(temporaryDirectory, 'zod.gen.ts'), 'utf8'));
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

async function writeGeneratedFile(fileName, source) {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  await writeFile(filepath, await format(HEADER + source, { ...(await resolveConfig(filepath)), filepath }));
}

const openApiJson = runPythonModule(['dev.print_openapi'], { stdio: ['ignore', 'pipe', 'inherit'] });
await writeFile(path.join(SERVER_DIRECTORY, 'openapi.json'), openApiJson);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeGeneratedFile('types.d.ts', astToString(await openapiTS(JSON.parse(openApiJson))));
await writeGeneratedFile('schemas.js', await generateZodSchemas(openApiJson));
