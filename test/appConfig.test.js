import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import maxBy from 'lodash/maxBy';

import { snapshotPartsByCategory } from './buildArbitraries';
import { createTestServices } from './createTestServices';
import { expo as appConfig } from '../app.json';
import snapshot from '../assets/catalog.json';
import { dependencies } from '../package.json';
import { MAX_BUILD_COUNT, MAX_BUILD_NAME_LENGTH, MAX_DRIVE_COUNT } from '../redux/builds/limits';
import { selectBuildById } from '../redux/builds/selectors';
import { serializeBuild } from '../redux/builds/storedBuild';
import { createBuild } from '../redux/builds/thunks';
import { createStore } from '../redux/createStore';
import { colors } from '../src/infrastructure/theme';

function getPluginOptions(pluginName) {
  return appConfig.plugins.find(([name]) => name === pluginName)[1];
}

function getJsonSizeBytes(value) {
  return Buffer.byteLength(JSON.stringify(value));
}

function getLargestBuildSizeBytes() {
  const parts = Object.entries(snapshotPartsByCategory).flatMap(([category, categoryParts]) =>
    Array(category === 'storage' ? MAX_DRIVE_COUNT : 1).fill(maxBy(categoryParts, getJsonSizeBytes)),
  );
  const store = createStore(createTestServices());
  const buildId = store.dispatch(createBuild({ name: '🎮'.repeat(MAX_BUILD_NAME_LENGTH), parts }));
  return Buffer.byteLength(serializeBuild(selectBuildById(store.getState(), buildId)));
}

function readPrivacyReasons(packageName) {
  const packageDirectory = path.join(__dirname, '../node_modules', packageName);
  return globSync('**/PrivacyInfo.xcprivacy', { cwd: packageDirectory }).flatMap(
    (filePath) => readFileSync(path.join(packageDirectory, filePath), 'utf8').match(/\b[0-9A-F]{4}\.\d\b/g) ?? [],
  );
}

test('the Android storage limit is twice the size of ten catalogs and the maximum number of builds', () => {
  const dataSizeBytes = 10 * getJsonSizeBytes(snapshot) + MAX_BUILD_COUNT * getLargestBuildSizeBytes();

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
