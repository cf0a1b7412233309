import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { browser } from './browser';
import { catalogSnapshot } from './catalogSnapshot';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { scheduler } from './scheduler';
import { sharing } from './sharing';
import { createSplashScreen } from './splashScreen';
import { createCatalogClient } from '../api/catalogClient';

/** Returns everything with a side effect, for an entry point to hand to the app. */
export function createServices() {
  return {
    storage: AsyncStorage,
    catalogClient: createCatalogClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL }),
    catalogSnapshot,
    priceFeed: process.env.EXPO_PUBLIC_PRICE_FEED,
    browser,
    clipboard,
    sharing,
    haptics,
    files,
    images,
    scheduler,
    clock: { getNow: () => new Date() },
    idGenerator: { generateId: randomUUID },
    device: { languageCode: getLocales()[0].languageCode, appVersion: Constants.expoConfig?.version },
    splashScreen: createSplashScreen(),
  };
}
