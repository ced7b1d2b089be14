import { createSlice } from '@reduxjs/toolkit';

import { clearUserData } from '../../store/sessionSlice';

const initialState = {}; // TODO

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {},
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});
