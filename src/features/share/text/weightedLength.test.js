import twitterText from 'twitter-text';

import { getWeightedLength, truncateToWeightedLength } from './weightedLength';

test.each(['Ryzen 7 9800X3D', '【メモリ】32GB ×2 ¥96,800\n#自作PC', 'ｹﾞｰﾐﾝｸﾞ…', 'か\u3099', '🎮', 'a.co'])(
  'counts %j as X does',
  (text) => {
    expect(getWeightedLength(text)).toBe(twitterText.parseTweet(text).weightedLength);
  },
);

test('leaves a text of exactly maxLength unchanged', () => {
  expect(truncateToWeightedLength('自作PC', 6)).toBe('自作PC');
});

test('truncates a longer text to maxLength, including the ellipsis', () => {
  expect(truncateToWeightedLength('はじめての自作', 9)).toBe('はじめ…');
});

test('does not truncate inside an emoji sequence', () => {
  expect(truncateToWeightedLength('PC👨‍👩‍👧 build', 9)).toBe('PC…');
});
