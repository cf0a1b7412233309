import { getStringAsync, setStringAsync } from 'expo-clipboard';

async function copyText(text) {
  const isCopied = await setStringAsync(text);
  if (!isCopied) {
    throw new Error('setStringAsync returned false');
  }
}

export const clipboard = { copyText, readText: () => getStringAsync() };
