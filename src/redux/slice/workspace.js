import { createSlice } from "@reduxjs/toolkit";
import { replaceEqualDeep } from "@tanstack/react-query";

export const {
  reducer: workspaceReducer,
  actions: { workspaceChanged },
} = createSlice({
  name: "workspace",
  initialState: {
    saved: [],
    activeCode: null,
    visit: 0,
    link: null,
    statuses: {},
  },
  reducers: { workspaceChanged: (state, { payload }) => payload },
});

// Unchanged parts keep their identity, so only what changed renders again.
export function viewOf(workspace, previous) {
  const { saved, activeCode, link, visit } = workspace.state();
  const statuses = Object.fromEntries(
    [...workspace.connections].map(([code, each]) => [code, each.status()]),
  );
  return replaceEqualDeep(previous, {
    saved,
    activeCode,
    visit,
    link,
    statuses,
  });
}
