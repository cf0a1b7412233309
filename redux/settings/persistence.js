import * as z from 'zod';

import { languageChanged, LANGUAGES, settingsLoaded } from './settingsSlice';
import { parseJson } from '../storage/parseJson';

const SETTINGS_KEY = 'settings';

const zSettings = z.object({ language: z.enum(LANGUAGES) });

/** Missing or unreadable settings leave the device language in effect. */
export function loadSettings() {
  return async (dispatch, getState, { storage }) => {
    const text = await storage.getItem(SETTINGS_KEY).catch(() => null);
    const settings = zSettings.safeParse(parseJson(text)).data;
    if (settings) {
      dispatch(settingsLoaded(settings));
    }
  };
}

export const settingsListener = {
  actionCreator: languageChanged,
  effect: ({ payload: language }, { extra }) =>
    extra.writeQueue.enqueueWrite(SETTINGS_KEY, JSON.stringify({ language })),
};
