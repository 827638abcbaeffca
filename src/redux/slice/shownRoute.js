import { createSlice } from "@reduxjs/toolkit";

export const {
  reducer: shownRouteReducer,
  actions: { routeShown },
} = createSlice({
  name: "shownRoute",
  initialState: {},
  reducers: { routeShown: (state, { payload }) => payload },
});
