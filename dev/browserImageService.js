import { toPng } from 'html-to-image';

/** A stand-in for the image service in the browser preview, where react-native-view-shot has no renderer. */
export const browserImageService = {
  async capturePng(viewRef) {
    const dataUri = await toPng(viewRef.current);
    return dataUri.split(',')[1];
  },
};
