import { openBrowserAsync } from 'expo-web-browser';

async function openUrl(url) {
  if (!url.startsWith('https://')) {
    throw new Error(`url must use https: ${url}`);
  }
  await openBrowserAsync(url);
}

export const browser = { openUrl };
