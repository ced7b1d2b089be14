import { createAction, createSlice } from '@reduxjs/toolkit';

import type { ClientCommand, ServerEvent } from './generated';

/** Dispatched for each event from the socket. Features react to it in their listeners. */
export const receiveServerEvent = createAction<ServerEvent>('realtime/receiveServerEvent');

/** Sends a frame if the socket is connected, and does nothing otherwise. */
export const sendClientCommand = createAction<ClientCommand>('realtime/sendClientCommand');

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState: { isConnected: false },
  reducers: {
    markDisconnected(state) {
      state.isConnected = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(receiveServerEvent, (state, action) => {
      if (action.payload.type === 'ready') state.isConnected = true;
    }),
  selectors: { selectIsSocketConnected: (state) => state.isConnected },
});

export const { markDisconnected } = realtimeSlice.actions;
export const { selectIsSocketConnected } = realtimeSlice.selectors;
