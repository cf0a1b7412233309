import { test } from './fixtures';

test('empty list', async ({ app }) => {
  await app.launch();
  await app.openTab('Builds');
  await app.capture('builds-empty');
});
