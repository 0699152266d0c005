import { createSlice } from '@reduxjs/toolkit';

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
