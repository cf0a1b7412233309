import { captureRef } from 'react-native-view-shot';

/**
 * Resolves to the view as a base64 PNG. The view needs `collapsable={false}`, and may be scaled or scrolled out of sight.
 * It is not a temporary file, which would have a random name and, on iOS, a path instead of a URI.
 */
function capturePng(viewRef) {
  // Without useRenderInContext, iOS returns a blank image for a tall view.
  return captureRef(viewRef, { format: 'png', result: 'base64', useRenderInContext: true });
}

export const images = { capturePng };
