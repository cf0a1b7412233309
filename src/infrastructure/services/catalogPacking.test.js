import { packSnapshot, unpackSnapshot } from './catalogPacking.cjs';
import { createCpu, createGpu } from '../../../test/partFactories';
import { createCatalog } from '../../../test/storedDataFactories';

const AMAZON_URL = 'https://www.amazon.co.jp/s?k=Test+CPU';
const RAKUTEN_URL = 'https://search.rakuten.co.jp/search/mall/Test+CPU/';

function packParts(parts) {
  return packSnapshot(createCatalog({ parts }));
}

test.each([
  ['two search URLs', { amazonUrl: AMAZON_URL, rakutenUrl: RAKUTEN_URL }],
  ['a product page URL', { amazonUrl: 'https://www.amazon.co.jp/dp/B000000000', rakutenUrl: RAKUTEN_URL }],
  ['one URL', { amazonUrl: AMAZON_URL }],
  ['no URL', {}],
  ['Japanese text, quotes and an emoji', { name: '虎徹 "MARK3" \\ 🎮' }],
])('a part with %s is unpacked unchanged', (_, overrides) => {
  const parts = [createCpu(overrides), createGpu()];

  expect(unpackSnapshot(packParts(parts)).parts).toEqual(parts);
});

test('an unpriced part is deferred, and is the same object on every call', () => {
  const part = createCpu({ priceJpy: null, priceDate: null });

  const { parts, deferredChunks } = unpackSnapshot(packParts([part]));

  expect(parts).toEqual([]);
  expect(deferredChunks[0]()).toEqual([part]);
  expect(deferredChunks[0]()[0]).toBe(deferredChunks[0]()[0]);
});

test('the packed text is ASCII', () => {
  expect(packParts([createCpu({ name: '虎徹' })]).pricedChunks[0]).toMatch(/^[ -~]+$/);
});
