import { useIsFocused } from "@react-navigation/native";
import { memo, useEffect, useReducer } from "react";

const QUIET_TIME = 1500;

const Held = memo(
  function Held({ children }) {
    return children;
  },
  (before, now) => now.covered && now.turn === before.turn,
);

// Under another screen, its children take new props only after a quiet moment, so they never slow the screen on top.
export function Calm({ children }) {
  const covered = !useIsFocused();
  const [turn, nextTurn] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (!covered) return undefined;
    const timer = setTimeout(nextTurn, QUIET_TIME);
    return () => clearTimeout(timer);
  }, [covered, children]);
  return <Held {...{ covered, turn }}>{children}</Held>;
}
