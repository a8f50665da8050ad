import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@tapsheet/core/formatters';
import type { ThemePreference } from '../../themes/colors';

interface SettingsState {
  /** Null follows the device. */
  language: Language | null;
  theme: ThemePreference;
  /** The address of the last sign-in. Null uses the build's default. */
  serverUrl: string | null;
}

const initialState: SettingsState = { language: null, theme: 'system', serverUrl: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
