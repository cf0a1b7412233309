import { createSlice } from '@reduxjs/toolkit';

export const LANGUAGES = ['ja', 'en'];
export const BUILD_SORT_ORDERS = ['date', 'price', 'name'];

export function createSettingsState(deviceLanguageCode) {
  return {
    deviceLanguage: LANGUAGES.includes(deviceLanguageCode) ? deviceLanguageCode : 'en',
    chosenLanguage: null,
    chosenBuildSortOrder: null,
  };
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState: createSettingsState(),
  reducers: {
    settingsLoaded(state, { payload: settings }) {
      state.chosenLanguage ??= settings.language;
      state.chosenBuildSortOrder ??= settings.buildSortOrder;
    },
    buildSortOrderChanged(state, { payload: sortOrder }) {
      state.chosenBuildSortOrder = sortOrder;
    },
    languageChanged(state, { payload: language }) {
      state.chosenLanguage = language;
    },
  },
});

export const { buildSortOrderChanged, languageChanged, settingsLoaded } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
