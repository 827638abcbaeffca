import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { addDays } from "../../helpers/japanTime";

// Follows today, over midnight too, until another day is chosen. Pressing the open tab again goes back to today.
// `returns` counts those jumps, and the ones asked for through the route's `date`.
export function useChosenDate(today) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [choice, setChoice] = useState({ returns: 0 });
  if (params?.date && params !== choice.params)
    setChoice({
      params,
      date: params.date === today ? undefined : params.date,
      returns: choice.returns + 1,
    });
  const goToToday = useCallback(
    () =>
      setChoice((old) => ({ params: old.params, returns: old.returns + 1 })),
    [],
  );
  useEffect(
    () =>
      navigation.addListener(
        "tabPress",
        () => navigation.isFocused() && goToToday(),
      ),
    [navigation, goToToday],
  );
  const choose = (pick) =>
    setChoice((old) => {
      const date = pick(old.date ?? today);
      return { ...old, date: date === today ? undefined : date };
    });
  return {
    date: choice.date ?? today,
    returns: choice.returns,
    goToToday,
    goTo: (date) => choose(() => date),
    move: (days) => choose((date) => addDays(date, days)),
  };
}
