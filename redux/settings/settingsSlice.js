import { createSlice } from '@reduxjs/toolkit';

export const LANGUAGES = ['ja', 'en'];

export function createSettingsState(deviceLanguageCode) {
  return { deviceLanguage: LANGUAGES.includes(deviceLanguageCode) ? deviceLanguageCode : 'en', chosenLanguage: null };
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState: createSettingsState(),
  reducers: {
    settingsLoaded(state, { payload: settings }) {
      state.chosenLanguage ??= settings.language;
    },
    languageChanged(state, { payload: language }) {
      state.chosenLanguage = language;
    },
  },
});

export const { languageChanged, settingsLoaded } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
