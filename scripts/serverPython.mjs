import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const MISSING_PACKAGES_MESSAGE =
  "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock";

/** Runs `python -m` in the server's virtual environment, and exits this process if that fails. */
export function runPythonModule(moduleArguments, spawnOptions) {
  if (!existsSync(PYTHON_PATH)) {
    console.error(MISSING_PACKAGES_MESSAGE);
    process.exit(1);
  }

  const result = spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: 'inherit',
    ...spawnOptions,
  });
  if (result.status !== 0) {
    process.exit(result.status ?? 1);
  }
  return result.stdout;
}
