import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectivityState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  isInForeground: boolean;
}

// Unknown counts as online, so the offline strip does not flash at launch.
const initialState: ConnectivityState = {
  isNetworkConnected: true,
  isServerReachable: true,
  isInForeground: true,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    setNetworkConnected(state, action: PayloadAction<boolean>) {
      // Failures without a network say nothing about the server.
      if (action.payload && !state.isNetworkConnected) state.isServerReachable = true;
      state.isNetworkConnected = action.payload;
    },
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    setInForeground(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const { setNetworkConnected, setServerReachable, setInForeground } =
  connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
