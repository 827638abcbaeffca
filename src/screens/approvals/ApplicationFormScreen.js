import { useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { ButtonPair } from "../../components/approvals/ButtonPair";
import { FormField } from "../../components/approvals/FormField";
import { Timeline } from "../../components/approvals/Timeline";
import { Button, IconButton } from "../../components/Button";
import { Card, Section } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { FormBody, Screen } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { SendingContext } from "../../components/TextField";
import { useApplicationForm } from "../../hooks/approvals/useApplicationForm";
import { useFormSource } from "../../hooks/approvals/useFormSource";
import { useDraftDeletion } from "../../hooks/approvals/useOwnActions";
import { useAsk, useToast } from "../../hooks/useFeedback";
import { usePeople } from "../../hooks/usePeople";
import { ATTACHMENTS } from "../../rules/applicationValues";
import { FileField } from "./FileField";

const wording = (t, code) => code && t.error(code, { module: "approvals" });

function DeleteDraft({ id, onDeleted }) {
  const t = useT();
  const { start } = useDraftDeletion(id);
  return (
    <IconButton
      icon="trash-outline"
      label={t("approvals.deleteDraft")}
      onPress={async () => (await start()) && onDeleted()}
    />
  );
}

function Form({ type, isWithdrawn, draft, onEdit, navigation }) {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const people = usePeople();
  const scroller = useRef(null);
  const tops = useRef({});
  const trays = useRef({});
  const showMine = () =>
    navigation.isFocused() &&
    navigation.popTo("Tabs", { screen: "Approvals", params: { show: "mine" } });
  const form = useApplicationForm({
    ...{ type, isWithdrawn, draft, people, onEdit },
    onSent({ status }) {
      toast(t(`approvals.done.${status === "draft" ? "save" : "submit"}`));
      showMine();
    },
  });
  const fields = [
    ...type.fields,
    { ...ATTACHMENTS, label: t("approvals.attachments") },
  ];

  async function send(submitting) {
    Keyboard.dismiss();
    if (Object.values(trays.current).some((tray) => tray?.unfinished))
      return form.refuse("uploading");
    const errors = await form.send(submitting);
    const first = fields.find(({ name }) => errors?.[name]);
    if (first) scroller.current?.scrollTo({ y: tops.current[first.name] });
  }

  async function choose({ name, label, options }) {
    Keyboard.dismiss();
    const chosen = await ask({
      title: label,
      value: form.values[name],
      options: (options ?? []).map((value) => ({ value, title: value })),
    });
    if (chosen !== undefined) form.set(name, chosen);
  }

  async function startOver() {
    const question = {
      title: t("common.leave.title"),
      message: t("common.leave.message"),
      action: t("common.discard"),
    };
    if (await ask({ danger: true, ...question })) form.startOver();
  }

  function renderField(field) {
    const { name } = field;
    const props = {
      field,
      value: form.values[name],
      error: form.errors[name],
      onChange: (value) => form.set(name, value),
    };
    return (
      <View
        key={name}
        onLayout={({ nativeEvent }) =>
          void (tops.current[name] = nativeEvent.layout.y)
        }
      >
        {field.type === "file" ? (
          <FileField
            {...props}
            formName={form.name}
            ref={(tray) => void (trays.current[name] = tray)}
          />
        ) : (
          <FormField {...props} onChoose={choose} />
        )}
      </View>
    );
  }

  return (
    <Screen
      title={type.name}
      actions={draft.id && <DeleteDraft id={draft.id} onDeleted={showMine} />}
      footer={
        <>
          <Notice inBar text={wording(t, form.failure)} />
          <ButtonPair>
            <Button
              inBar
              kind="secondary"
              title={t("approvals.saveDraft")}
              busy={form.busy === "save"}
              onPress={() => send(false)}
            />
            <Button
              inBar
              title={t("approvals.submit")}
              busy={form.busy === "submit"}
              onPress={() => send(true)}
            />
          </ButtonPair>
        </>
      }
    >
      <FormBody ref={scroller}>
        <Notice tone="warning" text={wording(t, form.blocked?.code)} />
        <Notice tone="blue" text={form.restored && t("approvals.restored")}>
          <Button
            kind="secondary"
            title={t("approvals.startOver")}
            onPress={startOver}
          />
        </Notice>
        <SendingContext value={Boolean(form.busy)}>
          <Card padded key={form.restarts} style={form.busy && styles.sending}>
            {fields.map(renderField)}
          </Card>
        </SendingContext>
        {type.approverChain.length > 0 && (
          <Section title={t("approvals.chain")}>
            <Card padded>
              <Timeline
                people={people}
                application={{
                  status: "draft",
                  approverChain: type.approverChain,
                }}
              />
            </Card>
          </Section>
        )}
      </FormBody>
    </Screen>
  );
}

// Takes {typeId} for a new application, and {id, typeId} for a saved draft.
export function ApplicationFormScreen({ navigation, route }) {
  const t = useT();
  const source = useFormSource(route.params);
  if (source.data)
    return (
      <Form
        key={source.data.draft.updatedAt}
        {...source.data}
        onEdit={source.hold}
        navigation={navigation}
      />
    );
  return (
    <Screen title={t("approvals.new")}>
      <Loaded record={source} />
    </Screen>
  );
}

const styles = StyleSheet.create({ sending: { pointerEvents: "none" } });
