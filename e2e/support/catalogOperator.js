import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

function getPostgresUrl() {
  return process.env.E2E_DATABASE_URL.replace('+psycopg', '');
}

/** Runs `python -m app` on the database of the server under test. */
export function runOperatorCommand(commandArguments, environment = {}) {
  execFileSync('.venv/bin/python', ['-m', 'app', ...commandArguments], {
    cwd: path.join(__dirname, '../../server'),
    env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL, ...environment },
  });
}

export function importPrice(part, priceJpy) {
  const priceFilePath = test.info().outputPath('prices.csv');
  writeFileSync(priceFilePath, `id,price,date\n${part.id},${priceJpy},${part.priceDate}\n`);
  runOperatorCommand(['import-prices', priceFilePath]);
}

/** Returns the path of the dump. */
export function dumpDatabase() {
  const dumpPath = test.info().outputPath('catalog.dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${dumpPath}`, getPostgresUrl()]);
  return dumpPath;
}

export function restoreDatabase(dumpPath) {
  execFileSync('pg_restore', ['--clean', '--single-transaction', `--dbname=${getPostgresUrl()}`, dumpPath]);
}
