import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `trouble` is `offline`, or `server` after a 5xx or a timeout.
  initialState: { trouble: null, socketDown: false, updatedAt: null, skewMs: 0 },
  reducers: {
    serverAnswered: (connection, { payload }) => ({ ...connection, ...payload, trouble: null }),
    requestFailed(connection, { payload: trouble }) {
      connection.trouble = trouble;
    },
    socketChanged(connection, { payload: isUp }) {
      connection.socketDown = !isUp;
    },
  },
  selectors: {
    selectTrouble: ({ trouble, socketDown }) => trouble ?? (socketDown ? 'offline' : null),
    selectUpdatedAt: (connection) => connection.updatedAt,
  },
});

export const { serverAnswered, requestFailed, socketChanged } = connectionSlice.actions;
export const { selectTrouble, selectUpdatedAt } = connectionSlice.selectors;
