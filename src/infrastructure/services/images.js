import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export const images = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'png' }),
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
