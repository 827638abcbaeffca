import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { routeShown } from "../redux/slice/shownRoute";
import { useConnection } from "./useConnection";

// {code, name, id} of the signed-in screen on show, or {} when there is none.
export const useShownRoute = () => useSelector(({ shownRoute }) => shownRoute);

export function useShowRoute() {
  const dispatch = useDispatch();
  const { code } = useConnection();
  useEffect(() => () => void dispatch(routeShown({})), [dispatch]);
  return (route) => dispatch(routeShown({ ...route, code }));
}
