import { useState } from "react";
import { useSelector } from "react-redux";
import { useT } from "../../assets/locales";
import { hasFullWidth } from "../../helpers/typedInput";
import { validate } from "../../rules/fields";
import { credentials } from "../../rules/sessions";
import { useWorkspace } from "../useConnection";
import { useAsk, useToast } from "../useFeedback";

export function useSignIn(location) {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const workspace = useWorkspace();
  const linkWaits = useSelector(
    ({ workspace: { link } }) => link?.code === location.code,
  );
  const [typed, setTyped] = useState({
    email: location.lastEmail ?? "",
    password: "",
  });
  const [{ busy, fields, failure }, setState] = useState({});

  const confirmDiscard = (count) =>
    ask({
      danger: true,
      title: t("locations.someoneElse.title"),
      message: t("locations.unsentWork", { count }),
      action: t("locations.someoneElse.action"),
    });

  async function submit() {
    const checked = validate(credentials, typed);
    if (busy) return;
    if (checked.fields) return setState({ fields: checked.fields });
    setState({ busy: true });
    await workspace.signIn(location.code, checked.value, confirmDiscard).then(
      () => setState({}),
      (error) => setState({ failure: error.code }),
    );
  }

  return {
    busy,
    failure,
    linkWaits,
    fullWidthPassword: hasFullWidth(typed.password),
    submit,
    leave: () => workspace.leave().catch(toast.failure),
    field: (name) => ({
      defaultValue: typed[name],
      error: fields?.[name],
      onChangeText(text) {
        setTyped((all) => ({ ...all, [name]: text }));
        if (fields?.[name]) setState({ fields: { ...fields, [name]: null } });
      },
    }),
  };
}
