import { createContext, useContext } from "react";
import { shallowEqual, useSelector } from "react-redux";

export const WorkspaceContext = createContext(null);
export const VisitContext = createContext(null);

export const useWorkspace = () => useContext(WorkspaceContext);

// Fixed for the life of the signed-in tree, so nothing in it can reach another location.
export const useConnection = () => useContext(VisitContext).connection;
export const useCache = () => useContext(VisitContext).cache;

export function useLocation() {
  const { connection, location } = useContext(VisitContext);
  return (
    useSelector(({ workspace }) =>
      workspace.saved.find(
        ({ code, hasSession }) => code === connection.code && hasSession,
      ),
    ) ?? location
  );
}

export const useMe = () => useLocation().user;

export function useOnline() {
  const { code } = useConnection();
  return useSelector(
    ({ workspace }) => workspace.statuses[code]?.online ?? true,
  );
}

// Only a change to the entries that match renders the caller again.
export function useOutboxEntries(matches) {
  const { code } = useConnection();
  return useSelector(
    ({ workspace }) => workspace.statuses[code]?.entries.filter(matches) ?? [],
    shallowEqual,
  );
}
