import { getSyncResultText } from './syncResultText';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

test.each([
  ['network', /Check your connection/],
  ['timeout', /took too long/],
  ['badStatus', /server is unavailable/],
  ['malformed', /Couldn’t read the server’s answer/],
  ['storage', /Couldn’t save the update/],
  ['notConfigured', /has no catalog server/],
])('explains a failure of kind %s', (failureKind, expectedText) => {
  expect(getSyncResultText(t, { status: 'failed', failureKind })).toMatch(expectedText);
});

test.each([
  [0, 0, 'The catalog is up to date'],
  [12, 0, '12 parts updated'],
  [0, 1, 'Update Kumiki to get the latest data for 1 part.'],
  [1, 2, '1 part updated\nUpdate Kumiki to get the latest data for 2 parts.'],
])('words a success with %i changed and %i skipped parts', (changedPartCount, skippedPartCount, expectedText) => {
  expect(getSyncResultText(t, { status: 'succeeded', changedPartCount, skippedPartCount })).toBe(expectedText);
});
