import { en } from './locales/en';
import { ja } from './locales/ja';

function flattenTexts(value, key = '') {
  if (typeof value === 'string') {
    return [{ key, text: value }];
  }
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}.${name}`));
}

function getKeys(translations) {
  return flattenTexts(translations).map(({ key }) => key);
}

test('Japanese has the same keys as English, which alone has singular forms', () => {
  const expectedKeys = getKeys(en).filter((key) => !key.endsWith('_one'));

  expect(getKeys(ja).sort()).toEqual(expectedKeys.sort());
});

test('every English plural has a singular', () => {
  const keys = getKeys(en);
  const singularKeys = keys.filter((key) => key.endsWith('_other')).map((key) => key.replace(/_other$/, '_one'));

  expect(keys).toEqual(expect.arrayContaining(singularKeys));
});

test('no translation is empty', () => {
  expect(flattenTexts({ en, ja }).filter(({ text }) => text === '')).toEqual([]);
});
