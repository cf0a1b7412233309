import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';

// A device without a haptic engine rejects, which must not fail the action that the feedback accompanies.
export const haptics = {
  signalSelection: () => selectionAsync().catch(noop),
  signalFailure: () => notificationAsync(NotificationFeedbackType.Warning).catch(noop),
};
