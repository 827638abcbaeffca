import { useColorScheme } from "react-native";
import { useSelector, useStore } from "react-redux";
import { translators } from "../assets/locales";
import { dark, light } from "../assets/theme/palettes";
import { deviceLanguages } from "../platform/shell";
import { preferencesChanged } from "../redux/slice/preferences";
import { useWorkspace } from "./useConnection";
import { useToast } from "./useFeedback";

export const usePreferences = () =>
  useSelector(({ preferences }) => preferences);

export function useSetPreferences() {
  const store = useStore();
  const workspace = useWorkspace();
  const toast = useToast();
  return (changes) => {
    store.dispatch(preferencesChanged(changes));
    workspace.store
      .write("preferences", store.getState().preferences)
      .catch(toast.failure);
  };
}

export function useAppearance({ language, theme }) {
  const systemTheme = useColorScheme();
  return {
    t:
      translators[language] ??
      translators[deviceLanguages().find((each) => translators[each]) ?? "en"],
    palette:
      (theme === "system" ? systemTheme : theme) === "dark" ? dark : light,
  };
}
