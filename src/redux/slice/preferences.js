import { createSlice } from "@reduxjs/toolkit";

export const DEFAULT_PREFERENCES = {
  language: "system",
  theme: "system",
  firstWeekday: 1,
};

export const {
  reducer: preferencesReducer,
  actions: { preferencesChanged },
} = createSlice({
  name: "preferences",
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});
