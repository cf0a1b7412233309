import { spawn, spawnSync } from 'node:child_process';

import { ALL_INTERFACES, assertPortIsFree } from './network.mjs';
import { MISSING_PACKAGES_MESSAGE, PYTHON_PATH, SERVER_DIRECTORY } from '../scripts/serverPython.mjs';

/** Creates, migrates and updates the development database as needed, and returns its URL. */
function prepareDatabase() {
  const { error, status, stdout, stderr } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare_database'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (error || stderr.includes('ModuleNotFoundError')) {
    throw new Error(MISSING_PACKAGES_MESSAGE);
  }
  if (status !== 0) {
    throw new Error(stderr.trim().split('\n').at(-1));
  }
  return stdout.trim();
}

/** Runs the real server until this process exits. Rejects with one line of advice if it cannot start. */
export async function startCatalogServer(port) {
  await assertPortIsFree(port);
  const databaseUrl = prepareDatabase();

  const uvicornOptions = ['--host', ALL_INTERFACES, '--port', port, '--log-level', 'warning'];
  const server = spawn(PYTHON_PATH, ['-m', 'uvicorn', 'app.main:app', ...uvicornOptions], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => server.kill());
}
