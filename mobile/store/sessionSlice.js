import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { restored: false, token: null },
  reducers: {
    sessionStarted: (state, { payload: token }) => ({ restored: true, token }),
    sessionEnded: () => ({ restored: true, token: null }),
  },
  selectors: { selectToken: (session) => session.token },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken } = sessionSlice.selectors;
