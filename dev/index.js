import { registerRootComponent } from 'expo';
import { use } from 'react';
import { Platform } from 'react-native';

import { browserFileService } from './browserFileService';
import { browserImageService } from './browserImageService';
import { getSampleBuilds, SAMPLES_STORED_KEY } from './sampleBuilds';
import { storeBuilds } from './storeBuilds';
import { App } from '../src/App';
import { createCatalogClient } from '../src/infrastructure/api/catalogClient';
import { createServices } from '../src/infrastructure/services/createServices';

const realServices = createServices();
const services = {
  ...realServices,
  catalogClient: createCatalogClient({ baseUrl: process.env.EXPO_PUBLIC_FAKE_API_URL }),
  ...(Platform.OS === 'web' && { files: browserFileService, images: browserImageService }),
};

async function storeSamplesOnce() {
  if (!(await services.storage.getItem(SAMPLES_STORED_KEY))) {
    await storeBuilds(services, Object.values(getSampleBuilds(services.device.languageCode)));
    await services.storage.setItem(SAMPLES_STORED_KEY, 'true');
  }
}

const samplesPromise = storeSamplesOnce();

function DevApp() {
  use(samplesPromise);
  return <App services={services} />;
}

registerRootComponent(DevApp);
