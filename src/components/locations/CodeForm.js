import { useT } from "../../assets/locales";
import { Button } from "../Button";
import { TextField } from "../TextField";

export const LATIN_INPUT = {
  autoCapitalize: "none",
  autoCorrect: false,
  spellCheck: false,
};

export function CodeForm({ entry, autoFocus }) {
  const t = useT();
  return (
    <>
      <TextField
        pill
        {...LATIN_INPUT}
        autoFocus={autoFocus}
        module="locations"
        label={t("locations.code")}
        placeholder={t("locations.codeExample")}
        hint={t("locations.codeHint")}
        error={entry.error}
        inputMode="url"
        autoComplete="off"
        enterKeyHint="go"
        onChangeText={entry.type}
        onSubmitEditing={entry.submit}
      />
      <Button
        title={t("locations.continue")}
        busy={entry.busy === "typed"}
        onPress={entry.submit}
      />
      <Button
        kind="link"
        icon="play-circle-outline"
        title={t("locations.tryDemo")}
        busy={entry.busy === "demo"}
        onPress={entry.tryDemo}
      />
    </>
  );
}
