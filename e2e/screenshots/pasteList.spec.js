import { test } from './fixtures';

const LIST_TEXT = `この構成で大丈夫ですか？
【CPU】AMD Ryzen 7 9700X BOX ￥47,800
【M/B】ASRock B650 Steel Legend WiFi
【メモリ】DDR5 32GB 2.4万
【グラボ】MSI GeForce RTX 5070 Ti 16G VENTUS 3X OC
【SSD】WD_BLACK SN7100 1TB ×2
【電源】Corsair RM850x 2024 流用
【ケース】NZXT H5 Flow (2024) Black
【クーラー】DeepCool AK400
【CPU】Ryzen 5 9600X
【OS】Windows 11 Home 17,800円`;

async function openPasteScreen(app) {
  await app.launch();
  await app.openTab('Builds');
  await app.press(app.t('builds.paste'));
}

test('input and its errors', async ({ app, page }) => {
  await openPasteScreen(app);
  await app.capture('paste-empty');
  await app.press(app.t('pasteList.paste'));
  await app.capture('paste-clipboard-empty');

  await page.getByRole('textbox').fill('Hello\nSee you tomorrow');
  await page.getByText(app.t('pasteList.input.errors.noItem')).waitFor();
  await app.capture('paste-no-part');
  await page.getByRole('textbox').fill('Ryzen 7 9700X\n'.repeat(201));
  await app.capture('paste-too-long');
});

test('review', async ({ app, page }) => {
  await openPasteScreen(app);
  await page.getByRole('textbox').fill(LIST_TEXT);
  await page.getByText(app.t('pasteList.editText')).waitFor();
  await app.capture('paste-review');
  await app.scrollTo(page.getByText(/【メモリ】/));
  await app.capture('paste-open-line');

  await page
    .getByRole('button', { name: `${app.t('pasteList.line.search')}: ` })
    .first()
    .click();
  await app.capture('paste-search');
  await page.getByRole('dialog').getByRole('button', { name: /DDR5/ }).first().click();
  await app.scrollTo(page.getByText(/【グラボ】/));
  await app.scrollTo(page.getByText(/【電源】/));
  await app.scrollTo(page.getByText(/9600X/).first());
  await app.capture('paste-review-end');

  await page.getByRole('button', { name: /9600X/ }).first().click();
  await app.capture('paste-line-menu');
  await app.press(app.t('pasteList.menu.leaveOut'));
  await app.capture('paste-left-out');
  await app.press(app.t('pasteList.create'));
  await app.capture('paste-created');
});

test('more other items than a build holds', async ({ app, page }) => {
  await openPasteScreen(app);
  await page.getByRole('textbox').fill('ケースファン 1,000円\n'.repeat(22));
  await page.getByText(app.t('pasteList.editText')).waitFor();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 9000);
  await app.capture('paste-over-limit');
  await app.press(app.t('pasteList.create'));
  await app.capture('paste-over-limit-dialog');
});
