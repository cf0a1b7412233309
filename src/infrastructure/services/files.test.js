import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile decodes base64 content', async () => {
  await files.shareFile({ fileName: 'build.png', content: 'iVBORw==', encoding: 'base64', mimeType: 'image/png' });

  const [uri] = shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});
