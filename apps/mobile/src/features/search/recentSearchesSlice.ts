import { createSlice } from '@reduxjs/toolkit';

import { clearUserData } from '../../store/sessionSlice';

const initialState = {}; // TODO

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {},
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});
