import { isAnyOf } from '@reduxjs/toolkit';
import * as z from 'zod';

import { BUILD_SORT_ORDERS, buildSortOrderChanged, languageChanged, LANGUAGES, settingsLoaded } from './settingsSlice';
import { parseJson } from '../storage/parseJson';

const SETTINGS_KEY = 'settings';

const zSettings = z.object({
  language: z.enum(LANGUAGES).nullable().catch(null),
  buildSortOrder: z.enum(BUILD_SORT_ORDERS).nullable().catch(null),
});

/** A missing or unreadable setting leaves its default in effect. */
export function loadSettings() {
  return async (dispatch, getState, { storage }) => {
    const text = await storage.getItem(SETTINGS_KEY).catch(() => null);
    const settings = zSettings.safeParse(parseJson(text)).data;
    if (settings) {
      dispatch(settingsLoaded(settings));
    }
  };
}

export const saveSettingsListener = {
  matcher: isAnyOf(languageChanged, buildSortOrderChanged),
  effect(action, { extra, getState }) {
    const { chosenLanguage, chosenBuildSortOrder } = getState().settings;
    const text = JSON.stringify({ language: chosenLanguage, buildSortOrder: chosenBuildSortOrder });
    extra.writeQueue.enqueueWrites([[SETTINGS_KEY, text]]);
  },
};
