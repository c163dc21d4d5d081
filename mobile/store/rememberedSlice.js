import { createSlice } from '@reduxjs/toolkit';

/** What the app keeps for the signed-in user between launches: drafts, the last search. */
export const rememberedSlice = createSlice({
  name: 'remembered',
  initialState: {},
  reducers: {
    remember(remembered, { payload: { key, value } }) {
      if (value === undefined) delete remembered[key];
      else remembered[key] = value;
    },
  },
});

export const { remember } = rememberedSlice.actions;
