import { useNavigation } from "@react-navigation/native";
import { useT } from "../assets/locales";
import { useConnection } from "./useConnection";
import { useAsk, useToast } from "./useFeedback";
import { useWrite } from "./useWrite";

// For a record's own screen: `remove(id, message)` asks, deletes the record and its form's draft, and closes the screen.
export function useRecordDeletion({ module, root, send, forget }) {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const navigation = useNavigation();
  const { drafts } = useConnection();
  const write = useWrite({
    send,
    roots: [root],
    store: (client, result, id) => forget(client, id),
  });

  async function remove(id, message) {
    const agreed = await ask({
      danger: true,
      icon: "trash-outline",
      title: t(`${module}.remove.title`),
      message,
      action: t("common.delete"),
    });
    if (!agreed || !(await write.run(id)).succeeded) return;
    drafts.remove(`${root}:${id}`).catch(toast.failure);
    if (navigation.isFocused()) navigation.goBack();
    toast(t(`${module}.deleted`));
  }

  return { remove, busy: write.busy };
}
