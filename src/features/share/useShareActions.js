import throttle from 'lodash/throttle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/showToast';
import { useServices } from '../../contexts/ServicesContext';

// Constant, so that a build's name never becomes part of a path.
const TEXT_FILE = { fileName: 'kumiki-build.txt', mimeType: 'text/plain' };
const IMAGE_FILE = { fileName: 'kumiki-build.png', mimeType: 'image/png', encoding: 'base64' };

// Covers the time until the system dialog appears, in which Android would reject a second one.
// It is not a lock, because on iOS the promise never settles when the user cancels an activity.
const DIALOG_THROTTLE_MS = 1000;

/** Returns the ways to send `text` or the view `imageRef`. Each reports its outcome in a toast. */
export function useShareActions(text, imageRef) {
  const { t } = useTranslation();
  const { clipboard, files, images, sharing } = useServices();
  const [runThrottled] = useState(() => throttle((callback) => callback(), DIALOG_THROTTLE_MS, { trailing: false }));
  const [isCapturing, setIsCapturing] = useState(false);

  async function copyText() {
    try {
      await clipboard.copyText(text);
      showToast(t('share.copied'));
    } catch {
      showToast(t('share.copyFailed.title'), { type: 'error', detail: t('share.copyFailed.detail') });
    }
  }

  function runShareDialog(openDialog, failureMessage) {
    const action = { title: t('share.copyInstead'), onPress: copyText };
    runThrottled(() => openDialog().catch(() => showToast(failureMessage, { type: 'error', action })));
  }

  // Only iOS reports a dismissal, and only for text, so no toast claims that anything was sent.
  async function openTextDialog() {
    if ((await sharing.shareText(text)) === 'shared') {
      showToast(t('share.textHandedOver'));
    }
  }

  async function openFileDialog() {
    await files.shareFile({ ...TEXT_FILE, content: text });
    showToast(t('share.fileHandedOver'));
  }

  async function captureImage() {
    setIsCapturing(true);
    try {
      return await images.capturePng(imageRef);
    } finally {
      setIsCapturing(false);
    }
  }

  async function openImageDialog() {
    await files.shareFile({ ...IMAGE_FILE, content: await captureImage() });
    showToast(t('share.imageHandedOver'));
  }

  return {
    isCapturing,
    copyText,
    shareText: () => runShareDialog(openTextDialog, t('share.shareFailed')),
    shareFile: () => runShareDialog(openFileDialog, t('share.fileFailed')),
    shareImage: () => runShareDialog(openImageDialog, t('share.imageFailed')),
  };
}
