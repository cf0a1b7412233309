// Exports the iOS and Android production bundles, and checks their sources and sizes.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_SIZE_MB = 12;
const MAX_FONT_SIZE_MB = 7;
const APP_SOURCE = '/src/App.js';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(benchmarks|dev|e2e|test)\/|\.test\.js$/;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getTotalSizeMb(relativePaths) {
  return relativePaths.reduce((total, file) => total + statSync(path.join(OUTPUT_DIRECTORY, file)).size, 0) / 1e6;
}

function reportCheck(isPassing, description) {
  console.log(`${isPassing ? 'ok' : 'FAILED'}: ${description}`);
  if (!isPassing) {
    process.exitCode = 1;
  }
}

function checkSize(label, relativePaths, maxSizeMb) {
  const sizeMb = getTotalSizeMb(relativePaths);
  reportCheck(sizeMb > 0 && sizeMb < maxSizeMb, `${label}: ${sizeMb.toFixed(2)} MB, limit ${maxSizeMb} MB`);
}

function checkPlatform(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  const fontPaths = assets.filter(({ ext }) => ['otf', 'ttf'].includes(ext)).map((asset) => asset.path);

  // Shows that the source map's paths have the form that the pattern assumes.
  reportCheck(sources.includes(APP_SOURCE), `${platform} sources include ${APP_SOURCE}`);
  reportCheck(forbiddenSources.length === 0, `${platform} dev or test sources: ${forbiddenSources.join() || 'none'}`);
  checkSize(`${platform} Hermes bytecode, with the catalog`, [bundle], MAX_BYTECODE_SIZE_MB);
  checkSize(`${platform} fonts`, fontPaths, MAX_FONT_SIZE_MB);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const exportOptions = [...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...process.argv.slice(2)];
execFileSync('expo', ['export', ...exportOptions], { stdio: 'inherit' });
PLATFORMS.forEach(checkPlatform);
