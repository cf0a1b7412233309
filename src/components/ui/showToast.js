import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 3000;
const VISIBILITY_WITH_ACTION_MS = 7000;

/**
 * @param {string} message
 * @param {{ type?: 'success' | 'info' | 'error', detail?: string, action?: { title: string, onPress: Function } }} options
 */
export function showToast(message, { type = 'success', detail, action } = {}) {
  Toast.show({
    type,
    // The library moves a toast above the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    text1: message,
    text2: detail,
    props: { action },
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(detail ? `${message}\n${detail}` : message);
}
