import { useRef } from "react";
import { View } from "react-native";
import { useT } from "../../assets/locales";
import {
  LARGEST_BAR_TEXT,
  size,
  space,
  themed,
  typeScale,
} from "../../assets/theme";
import { TITLE_LIMIT } from "../../rules/fields";
import { NOTE_LIMIT } from "../../rules/notes";
import { Icon } from "../Icon";
import { useBottomInset } from "../Screen";
import { Text, typeStyle } from "../Text";
import { BareInput, Counter, lengthNear } from "../TextField";

const STATUS_ICONS = {
  saving: "sync-outline",
  saved: "cloud-done-outline",
  onDevice: "phone-portrait-outline",
  notSaved: "alert-circle-outline",
};

function SaveStatus({ status }) {
  const styles = useStyles();
  const t = useT();
  const color = status === "notSaved" ? "danger" : "secondary";
  return (
    <View style={styles.status}>
      {status && <Icon name={STATUS_ICONS[status]} size={14} color={color} />}
      <Text type="meta" color={color} style={styles.statusText}>
        {status ? t(`notes.status.${status}`) : t("notes.autosaves")}
      </Text>
    </View>
  );
}

function TooLong({ error, limit }) {
  const t = useT();
  return error ? (
    <Text type="meta" color="danger" aria-live="polite">
      {t.error(error, { module: "notes", limit })}
    </Text>
  ) : null;
}

// The fields take `note` once, when they mount, and from then on only report what is typed.
export function NoteFields({ note, status, errors, autoFocus, onType }) {
  const styles = useStyles();
  const t = useT();
  const body = useRef(null);
  const length = lengthNear(NOTE_LIMIT, note.body);
  return (
    <View style={[styles.page, { paddingBottom: useBottomInset() }]}>
      <View style={styles.head}>
        <View style={styles.line}>
          <BareInput
            aria-label={t("notes.fields.title")}
            aria-invalid={Boolean(errors?.title)}
            placeholder={t("notes.fields.title")}
            defaultValue={note.title}
            maxFontSizeMultiplier={LARGEST_BAR_TEXT}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => body.current.focus()}
            onChangeText={(title) => onType({ title })}
            style={styles.title}
          />
        </View>
        <TooLong error={errors?.title} limit={TITLE_LIMIT} />
        <View style={styles.line}>
          <SaveStatus status={status} />
          {length > 0 && <Counter length={length} limit={NOTE_LIMIT} />}
        </View>
        <TooLong error={errors?.body} limit={NOTE_LIMIT} />
      </View>
      <BareInput
        multiline
        ref={body}
        autoFocus={autoFocus}
        aria-label={t("notes.fields.body")}
        aria-invalid={Boolean(errors?.body)}
        placeholder={t("notes.fields.placeholder")}
        defaultValue={note.body}
        onChangeText={(text) => onType({ body: text })}
        style={styles.body}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1 },
  head: {
    marginHorizontal: space.gutter,
    paddingVertical: space.small,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  line: { flexDirection: "row", alignItems: "center", gap: space.small },
  title: {
    ...typeStyle(typeScale.large),
    lineHeight: undefined,
    minHeight: size.control,
  },
  status: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
  },
  statusText: { flexShrink: 1 },
  body: {
    paddingHorizontal: space.gutter,
    paddingTop: space.medium,
    paddingBottom: space.medium,
    lineHeight: typeScale.input.lineHeight + 2,
    textAlignVertical: "top",
  },
}));
