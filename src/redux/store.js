import { configureStore } from "@reduxjs/toolkit";
import { DEFAULT_PREFERENCES, preferencesReducer } from "./slice/preferences";
import { shownRouteReducer } from "./slice/shownRoute";
import { viewOf, workspaceChanged, workspaceReducer } from "./slice/workspace";

export async function openStore(workspace) {
  const store = configureStore({
    reducer: {
      workspace: workspaceReducer,
      preferences: preferencesReducer,
      shownRoute: shownRouteReducer,
    },
    preloadedState: {
      workspace: viewOf(workspace),
      preferences: {
        ...DEFAULT_PREFERENCES,
        ...(await workspace.store.read("preferences")),
      },
    },
    middleware: () => [],
    devTools: __DEV__,
  });
  const mirror = () =>
    store.dispatch(
      workspaceChanged(viewOf(workspace, store.getState().workspace)),
    );
  workspace.subscribe(mirror);
  mirror();
  return store;
}
