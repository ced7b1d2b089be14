import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/i18n';

export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  language: Language | 'system';
}

const initialState: Preferences = { appearance: 'dark', language: 'system' };

/** Settings of the device, which survive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
