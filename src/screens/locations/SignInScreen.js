import { useRef, useState } from "react";
import { useT } from "../../assets/locales";
import { Button, IconButton } from "../../components/Button";
import { LATIN_INPUT } from "../../components/locations/CodeForm";
import { Entrance } from "../../components/locations/Entrance";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { TextField } from "../../components/TextField";
import { useSignIn } from "../../hooks/locations/useSignIn";
import { useBackButton } from "../../hooks/useBackButton";

export function SignInScreen({ location }) {
  const t = useT();
  const form = useSignIn(location);
  const password = useRef(null);
  const [revealed, setRevealed] = useState(false);
  const worded = (code) => code && t.error(code, { module: "locations" });
  useBackButton(form.leave);

  return (
    <Entrance title={location.name} subtitle={location.code}>
      {!form.failure && (
        <Notice
          tone="warning"
          text={
            worded(location.endedBecause) ??
            (form.linkWaits && t("locations.linkWaits"))
          }
        />
      )}
      <TextField
        pill
        {...LATIN_INPUT}
        {...form.field("email")}
        module="locations"
        limit={254}
        label={t("locations.email")}
        inputMode="email"
        autoComplete="username"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current.focus()}
      />
      <TextField
        pill
        {...LATIN_INPUT}
        {...form.field("password")}
        ref={password}
        label={t("locations.password")}
        hint={form.fullWidthPassword && t("locations.fullWidthPassword")}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        textContentType="password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            color="secondary"
            label={t(
              revealed ? "locations.hidePassword" : "locations.showPassword",
            )}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      <Notice text={worded(form.failure)} />
      <Button
        title={t("locations.signIn")}
        busy={form.busy}
        onPress={form.submit}
      />
      <Button
        kind="link"
        icon="swap-horizontal"
        title={t("locations.change")}
        onPress={form.leave}
      />
      <Text type="meta" color="secondary" center>
        {t("locations.lostPassword")}
      </Text>
    </Entrance>
  );
}
