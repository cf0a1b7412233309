import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import times from 'lodash/times';

import { createCompleteParts, createStorage } from './partFactories';
import { createSavedBuild } from './storedDataFactories';
import { expo as appConfig } from '../app.json';
import { dependencies } from '../package.json';
import * as limits from '../redux/builds/limits';
import { serializeBuild } from '../redux/builds/storedBuild';
import { colors } from '../src/infrastructure/theme';

// The server enforces this limit.
const MAX_CATALOG_PART_COUNT = 50_000;

function getPluginOptions(pluginName) {
  return appConfig.plugins.find(([name]) => name === pluginName)[1];
}

// The snapshot has one part a line.
function getMeanPartSizeBytes() {
  const snapshot = readFileSync(path.join(__dirname, '../assets/catalog.json'), 'latin1');
  return snapshot.length / snapshot.split('\n').length;
}

/** Of a build with every line filled, by parts of twice the mean size. */
function getLargeBuildSizeBytes() {
  const parts = [...createCompleteParts(), ...times(limits.MAX_DRIVE_COUNT - 1, () => createStorage())];
  const otherItem = { name: '組'.repeat(limits.MAX_OTHER_ITEM_NAME_LENGTH), priceJpy: 1000, quantity: 1 };
  const build = createSavedBuild({ parts, otherItems: times(limits.MAX_OTHER_ITEM_COUNT, () => otherItem) });
  return Buffer.byteLength(serializeBuild(build)) + parts.length * getMeanPartSizeBytes();
}

function readPrivacyReasons(packageName) {
  const packageDirectory = path.join(__dirname, '../node_modules', packageName);
  return globSync('**/PrivacyInfo.xcprivacy', { cwd: packageDirectory }).flatMap(
    (filePath) => readFileSync(path.join(packageDirectory, filePath), 'utf8').match(/\b[0-9A-F]{4}\.\d\b/g) ?? [],
  );
}

test('the Android storage limit is twice the size of two catalog caches and the builds, all at their limits', () => {
  const dataSizeBytes =
    2 * MAX_CATALOG_PART_COUNT * getMeanPartSizeBytes() + limits.MAX_BUILD_COUNT * getLargeBuildSizeBytes();

  expect(getPluginOptions('./plugins/withAsyncStorageSize').sizeMb * 2 ** 20).toBeGreaterThan(2 * dataSizeBytes);
});

test('the iOS privacy manifest lists exactly the reasons that the dependencies declare', () => {
  const apiTypes = appConfig.ios.privacyManifests.NSPrivacyAccessedAPITypes;
  const listedReasons = apiTypes.flatMap((apiType) => apiType.NSPrivacyAccessedAPITypeReasons);

  expect(new Set(listedReasons)).toEqual(new Set(Object.keys(dependencies).flatMap(readPrivacyReasons)));
});

test('the splash screen and the root view have the background color of the theme', () => {
  expect(getPluginOptions('expo-splash-screen').backgroundColor).toBe(colors.background);
  expect(appConfig.backgroundColor).toBe(colors.background);
});
