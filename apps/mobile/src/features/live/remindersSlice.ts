import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData, expireSession } from '../../store/sessionSlice';

/** For each session that has a notification, the start time that it announces. */
const initialState: { startTimes: Record<string, string> } = { startTimes: {} };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setScheduledReminders: (_state, action: PayloadAction<Record<string, string>>) => ({
      startTimes: action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(clearUserData, expireSession), () => initialState),
});

export const { setScheduledReminders } = remindersSlice.actions;
