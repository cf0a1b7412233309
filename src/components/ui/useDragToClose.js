import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../infrastructure/theme';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export function useDragToClose(onClose) {
  const offsetY = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { dragGesture, dragStyle };
}
