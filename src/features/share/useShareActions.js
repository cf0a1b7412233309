import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/showToast';
import { useServices } from '../../contexts/ServicesContext';

// Constant, so that a build's name never becomes part of a path.
const FILE_NAME = 'kumiki-build.txt';

/** Returns the three ways to send `text`. Each reports its outcome in a toast. */
export function useShareActions(text) {
  const { t } = useTranslation();
  const { clipboard, files, sharing } = useServices();
  const isDialogOpenRef = useRef(false);

  async function copyText() {
    try {
      await clipboard.copyText(text);
      showToast(t('share.copied'));
    } catch {
      showToast(t('share.copyFailed.title'), { type: 'error', detail: t('share.copyFailed.detail') });
    }
  }

  async function runShareDialog(openDialog, failureMessage) {
    // The system rejects a second dialog, so a double tap would be reported as a failure.
    if (isDialogOpenRef.current) {
      return;
    }
    isDialogOpenRef.current = true;
    try {
      await openDialog();
    } catch {
      showToast(failureMessage, { type: 'error', action: { title: t('share.copyInstead'), onPress: copyText } });
    }
    isDialogOpenRef.current = false;
  }

  // Only iOS reports a dismissal, and only for text, so neither toast claims that anything was sent.
  async function openTextDialog() {
    if ((await sharing.shareText(text)) === 'shared') {
      showToast(t('share.textHandedOver'));
    }
  }

  async function openFileDialog() {
    await files.shareFile({ fileName: FILE_NAME, content: text, mimeType: 'text/plain' });
    showToast(t('share.fileHandedOver'));
  }

  return {
    copyText,
    shareText: () => runShareDialog(openTextDialog, t('share.shareFailed')),
    shareFile: () => runShareDialog(openFileDialog, t('share.fileFailed')),
  };
}
