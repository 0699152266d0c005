import { createSlice } from '@reduxjs/toolkit';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];
export const LANGUAGE_PREFERENCES = ['system', 'en', 'pl'];

/** `theme` and `language` each hold one of the preferences above. "Clear my data" keeps them. */
const settingsSlice = createSlice({
  name: 'settings',
  initialState: { theme: 'system', language: 'system' },
  reducers: {
    themeChosen(state, { payload: theme }) {
      state.theme = theme;
    },
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { languageChosen, themeChosen } = settingsSlice.actions;

export const selectThemePreference = state => state.settings.theme;
export const selectLanguagePreference = state => state.settings.language;
