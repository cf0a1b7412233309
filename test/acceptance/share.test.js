import { screen } from '@testing-library/react-native';

import { createCompleteParts, createCpu } from '../partFactories';
import { advanceTime, doubleTap, openBuild, pressControl, renderApp } from '../renderApp';

const parts = [createCpu()];

async function openShareSheet(build = { name: 'Desk', parts }) {
  const services = await renderApp({ parts: build.parts ?? parts, builds: [build] });
  await openBuild(build.name);
  await pressControl('Share');
  return services;
}

function getPreviewText() {
  return screen.getByText(/Total: ¥/).props.children;
}

test('the preview of a complete build lists every part, the total and the five checks', async () => {
  const completeParts = createCompleteParts();
  await openShareSheet({ name: 'Desk', parts: completeParts });

  const previewText = getPreviewText();
  completeParts.forEach((part) => expect(previewText).toContain(`${part.name} – ¥10,000`));
  expect(previewText).toContain('Total: ¥80,000');
  expect(previewText.match(/: Pass/g)).toHaveLength(5);
});

test('Share opens the system dialog with the previewed text of the selected format', async () => {
  const { sharing } = await openShareSheet();

  await pressControl('Short, for X', 'radio');
  await pressControl('Share as text');

  expect(getPreviewText()).toMatch(/#自作PC$/);
  expect(sharing.shareText).toHaveBeenCalledWith(getPreviewText());
  expect(screen.getByText('Text passed to the share dialog')).toBeOnTheScreen();
});

test('Copy puts the previewed text on the clipboard', async () => {
  const { clipboard } = await openShareSheet();

  await pressControl('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith(getPreviewText());
  expect(screen.getByText('Copied to the clipboard')).toBeOnTheScreen();
});

test('File puts the name in the content as typed, and not in the file name', async () => {
  const name = '../{{total}} <b>$t(x) 🎮';
  const { files } = await openShareSheet({ name, parts });

  await pressControl('Share as a text file');

  expect(getPreviewText().split('\n')[0]).toBe(name);
  expect(files.shareFile).toHaveBeenCalledWith({
    fileName: 'kumiki-build.txt',
    content: getPreviewText(),
    mimeType: 'text/plain',
  });
});

test('dismissing the system dialog shows no toast', async () => {
  const { sharing } = await openShareSheet();
  sharing.shareText.mockResolvedValue('dismissed');

  await pressControl('Share as text');

  expect(screen.queryByText(/share dialog/)).not.toBeOnTheScreen();
});

test('Share ignores a tap while a dialog is opening, but not after one whose promise never settles', async () => {
  const { sharing } = await openShareSheet();
  sharing.shareText.mockReturnValue(new Promise(() => {}));
  await pressControl('Share as text');
  await pressControl('Share as text');
  await advanceTime(1000);

  await pressControl('Share as text');

  expect(sharing.shareText).toHaveBeenCalledTimes(2);
});

test('a double tap on the editor’s Share does not press the button that slides under it', async () => {
  const { sharing } = await renderApp({ parts, builds: [{ name: 'Desk', parts }] });
  await openBuild('Desk');

  await doubleTap(screen.getByRole('button', { name: 'Share' }), () =>
    screen.getByRole('button', { name: 'Share as text' }),
  );

  expect(sharing.shareText).not.toHaveBeenCalled();
});

test('the sheet hides the editor from screen readers', async () => {
  await openShareSheet();

  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});

describe('the image', () => {
  async function openImagePreview() {
    const services = await openShareSheet();
    await pressControl('Image', 'radio');
    return services;
  }

  test('is shared as a PNG file', async () => {
    const { files, images } = await openImagePreview();
    images.capturePng.mockResolvedValue('iVBORw0K');

    await pressControl('Share image');

    expect(files.shareFile).toHaveBeenCalledWith({
      fileName: 'kumiki-build.png',
      content: 'iVBORw0K',
      encoding: 'base64',
      mimeType: 'image/png',
    });
  });

  test('reports a failed capture', async () => {
    const { images } = await openImagePreview();
    images.capturePng.mockRejectedValue(new Error('unavailable'));

    await pressControl('Share image');

    expect(screen.getByText('Couldn’t share the image')).toBeOnTheScreen();
  });
});

test.each([
  ['Share as a text file', 'files', 'shareFile', 'Couldn’t share the file'],
  ['Copy', 'clipboard', 'copyText', 'Couldn’t copy the text'],
])('a failure of "%s" is reported', async (buttonName, serviceName, methodName, expectedMessage) => {
  const services = await openShareSheet();
  services[serviceName][methodName].mockRejectedValue(new Error('unavailable'));

  await pressControl(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed dialog is reported, and offers to copy the text', async () => {
  const { clipboard, sharing } = await openShareSheet();
  sharing.shareText.mockRejectedValue(new Error('unavailable'));
  await pressControl('Share as text');
  expect(screen.getByText('Couldn’t open the share dialog')).toBeOnTheScreen();

  await pressControl('Copy text');

  expect(clipboard.copyText).toHaveBeenCalledWith(getPreviewText());
});

test('an empty build cannot be shared, and says why', async () => {
  await openShareSheet({ name: 'Blank' });

  expect(screen.getByText('This build has no parts. Choose at least one, then share it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Copy|Share as)/ })).not.toBeOnTheScreen();
});

test('the text is in the language of the app', async () => {
  await renderApp({ parts, builds: [{ name: 'Desk', parts }], device: { languageCode: 'ja' } });
  await openBuild('Desk');

  await pressControl('共有');

  expect(screen.getByText(/合計 ¥10,000（参考価格）/)).toBeOnTheScreen();
});
