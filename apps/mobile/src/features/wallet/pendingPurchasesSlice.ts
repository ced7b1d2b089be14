import { createSlice } from '@reduxjs/toolkit';

import { clearUserData } from '../../store/sessionSlice';

const initialState = {}; // TODO

export const pendingPurchasesSlice = createSlice({
  name: 'pendingPurchases',
  initialState,
  reducers: {},
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});
