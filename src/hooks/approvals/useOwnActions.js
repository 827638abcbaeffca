import { useNavigation } from "@react-navigation/native";
import { useT } from "../../assets/locales";
import { deleteDraft, reapply, withdraw } from "../../libs/approvals/actions";
import { forgetApplication } from "../../libs/approvals/copies";
import { discardForm } from "../../libs/approvals/form";
import { useConnection } from "../useConnection";
import { useAsk, useToast } from "../useFeedback";
import { useApplicationWrite } from "./useApplicationWrite";

// Without a connection there is nothing to confirm, so the write is left to say "Needs connection" at once.
function useConfirmed(name, question, options) {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const connection = useConnection();
  const { run, busy } = useApplicationWrite(options);
  async function start() {
    const title = t(`approvals.questions.${name}`);
    if (
      connection.isOnline() &&
      !(await ask({ danger: true, title, ...question }))
    )
      return false;
    const { succeeded } = await run();
    if (succeeded) toast(t(`approvals.done.${name}`));
    return succeeded;
  }
  return { start, busy };
}

export function useWithdrawal({ id }) {
  const t = useT();
  return useConfirmed(
    "withdraw",
    {
      icon: "arrow-undo-outline",
      message: t("approvals.questions.withdrawEffect"),
    },
    { send: (request) => withdraw(request, id) },
  );
}

export function useDraftDeletion(id) {
  const t = useT();
  const connection = useConnection();
  return useConfirmed(
    "deleteDraft",
    { icon: "trash-outline", action: t("common.delete") },
    {
      async send(request) {
        await deleteDraft(request, id);
        await discardForm(connection, { id });
      },
      store: (client) => forgetApplication(client, id),
    },
  );
}

export function useReapplication(application) {
  const navigation = useNavigation();
  const { run, busy } = useApplicationWrite({
    send: (request) => reapply(request, application),
  });
  async function start() {
    const { result } = await run();
    if (result && navigation.isFocused())
      navigation.replace("ApplicationForm", {
        id: result.id,
        typeId: result.typeId,
      });
  }
  return { start, busy };
}
