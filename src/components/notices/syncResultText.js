/** Words the outcome of a finished sync. */
export function getSyncResultText(t, { status, failureKind, changedPartCount, skippedPartCount }) {
  if (status === 'failed') {
    return t(`settings.catalog.failures.${failureKind}`);
  }
  const sentences = [
    changedPartCount > 0 && t('settings.catalog.updated', { count: changedPartCount }),
    skippedPartCount > 0 && t('settings.catalog.skipped', { count: skippedPartCount }),
  ];
  return sentences.filter(Boolean).join('\n') || t('settings.catalog.upToDate');
}
