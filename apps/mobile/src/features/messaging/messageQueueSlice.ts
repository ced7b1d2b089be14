import { createSlice } from '@reduxjs/toolkit';

import { clearUserData } from '../../store/sessionSlice';

const initialState = {}; // TODO

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {},
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});
