import { useRef, useState } from "react";
import { Platform, View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, size, space, themed, typeScale } from "../../assets/theme";
import { MESSAGE_LIMIT } from "../../rules/chat";
import { IconButton } from "../Button";
import { Field } from "../Field";
import { AttachmentTray } from "../files/AttachmentTray";
import { BareInput, Counter, lengthNear } from "../TextField";

// `composer` is what useComposer returns. The field is uncontrolled, and ordinary typing renders nothing.
export function Composer({ composer, onSent }) {
  const styles = useStyles();
  const t = useT();
  const input = useRef(null);
  const [field, setField] = useState(() => ({
    key: 0,
    text: composer.readDraft(),
  }));
  const text = useRef(field.text);
  const [blank, setBlank] = useState(!field.text.trim());
  const [length, setLength] = useState(() =>
    lengthNear(MESSAGE_LIMIT, field.text),
  );
  const { attachments } = composer;
  const tooLong = length > MESSAGE_LIMIT;

  function track(next) {
    text.current = next;
    setBlank(!next.trim());
    setLength(lengthNear(MESSAGE_LIMIT, next));
  }

  // The draft stays on disk until the outbox has the message, and the text comes back if it could not take it.
  async function send() {
    const written = text.current;
    if (attachments.ready) attachments.start();
    onSent();
    if (!written.trim()) return;
    const queued = composer.send(written.trim());
    input.current.focus();
    input.current.clear();
    track("");
    if (!(await queued)) {
      track(written + text.current);
      setField(({ key }) => ({ key: key + 1, text: text.current }));
    }
    composer.keepDraft(text.current);
  }

  return (
    <Field
      error={tooLong && "too_long"}
      limit={MESSAGE_LIMIT}
      aside={length > 0 && <Counter length={length} limit={MESSAGE_LIMIT} />}
    >
      <AttachmentTray attachments={attachments} style={styles.tray} />
      <View style={styles.bar}>
        <IconButton
          icon="add"
          color="accentText"
          label={t("chat.attach")}
          onPress={attachments.choose}
        />
        <View style={styles.box}>
          <BareInput
            multiline
            key={field.key}
            ref={input}
            aria-label={t("chat.message")}
            aria-invalid={tooLong}
            placeholder={t("chat.message")}
            defaultValue={field.text}
            style={styles.input}
            onChangeText={(next) => {
              track(next);
              composer.keepDraft(next);
            }}
          />
        </View>
        <IconButton
          icon="arrow-up"
          color="onFill"
          label={t("chat.send")}
          disabled={(blank && !attachments.ready) || tooLong}
          onPress={send}
          style={styles.send}
        />
      </View>
    </Field>
  );
}

const useStyles = themed((palette) => ({
  tray: { marginBottom: space.small },
  bar: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginLeft: -space.medium,
    marginRight: -space.tiny,
    marginVertical: -space.tiny,
  },
  box: {
    flex: 1,
    flexDirection: "row",
    marginRight: space.small,
    paddingHorizontal: 14,
    borderRadius: size.target / 2,
    backgroundColor: palette.filled,
  },
  input: {
    maxHeight: 140,
    paddingTop: 10,
    paddingBottom: 10,
    lineHeight: typeScale.input.lineHeight,
    // A phone's multiline field grows by itself.
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
  send: { borderRadius: radius.round, backgroundColor: palette.accentFill },
}));
