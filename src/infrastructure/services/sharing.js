import { Share } from 'react-native';

/** Resolves to 'shared' or 'dismissed'. Android does not report a dismissal. */
async function shareText(text) {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

export const sharing = { shareText };
