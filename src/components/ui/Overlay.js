import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import Toast from 'react-native-toast-message';

import { useRegisterOverlay } from '../../contexts/OverlayContext';

/**
 * Renders `children` above the navigator while it is mounted, and closes on Android's back button.
 * It is not a native modal, so toasts stay visible above it and one overlay can directly follow another on iOS.
 */
export function Overlay({ onClose, children }) {
  useRegisterOverlay();

  const closeOverlay = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => closeOverlay());
    return () => subscription.remove();
  }, []);

  // KeyboardAvoidingView does not see a keyboard that is already open. A layout effect precedes a field's autoFocus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The action of an earlier toast could navigate behind the overlay.
  useEffect(() => {
    Toast.hide();
  }, []);

  return <Portal>{children}</Portal>;
}
