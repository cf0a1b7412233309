import { readFileSync } from 'node:fs';

const { engines } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const minimumVersion = engines.node.replace('>=', '');

if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
  console.error(
    `Kumiki needs Node ${minimumVersion} or newer, and this is ${process.versions.node}. Switch Node, then run npm ci again.`,
  );
  process.exit(1);
}
