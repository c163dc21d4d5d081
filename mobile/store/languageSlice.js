import { createSlice } from '@reduxjs/toolkit';

/** The language chosen on this device; null follows the device's own. */
export const languageSlice = createSlice({
  name: 'language',
  initialState: null,
  reducers: { languageChosen: (state, { payload }) => payload },
});

export const { languageChosen } = languageSlice.actions;
