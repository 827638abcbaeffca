import { createContext, useContext, useEffect, useRef, useState } from "react";
import { TextInput, View } from "react-native";
import { useT } from "../assets/locales";
import {
  LARGEST_BAR_TEXT,
  size,
  space,
  themed,
  typeScale,
  usePalette,
} from "../assets/theme";
import { countCharacters } from "../helpers/typedInput";
import { IconButton } from "./Button";
import { Field, useFieldBox } from "./Field";
import { Icon } from "./Icon";
import { Text, typeStyle } from "./Text";

const COUNTER_FROM = 0.9;
const SEARCH_DELAY = 200;

// True while what the fields hold is being sent, when anything more typed would be left behind.
export const SendingContext = createContext(false);

// Uncontrolled, with no maxLength: either would break a Japanese conversion in progress.
export function BareInput({ defaultValue, style, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const [firstValue] = useState(defaultValue ?? "");
  return (
    <TextInput
      placeholderTextColor={palette.placeholder}
      selectionColor={palette.accent}
      readOnly={useContext(SendingContext)}
      {...props}
      defaultValue={firstValue}
      style={[styles.input, style]}
    />
  );
}

export function Counter({ length, limit }) {
  return (
    <Text
      type="meta"
      color={length > limit ? "danger" : "secondary"}
    >{`${length} / ${limit}`}</Text>
  );
}

// The length once it is near the limit, and 0 before, so that ordinary typing renders nothing.
export function lengthNear(limit, text) {
  const length =
    limit && text.length >= limit * COUNTER_FROM
      ? countCharacters(text.trim())
      : 0;
  return length >= limit * COUNTER_FROM ? length : 0;
}

export function TextField({
  label,
  required,
  error,
  module,
  limit,
  hint,
  pill,
  leading,
  trailing,
  style,
  onChangeText,
  ...input
}) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [length, setLength] = useState(() =>
    lengthNear(limit, input.defaultValue ?? ""),
  );
  const box = useFieldBox({ error, focused, pill });
  return (
    <Field
      {...{ label, required, error, module, limit, hint, style }}
      aside={length > 0 && <Counter length={length} limit={limit} />}
    >
      <View style={[box, trailing && styles.withTrailing]}>
        {leading}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...input}
          style={input.multiline && styles.multiline}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChangeText={(text) => {
            setLength(lengthNear(limit, text));
            onChangeText(text);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField({ onSearch, placeholder, ...props }) {
  const t = useT();
  const input = useRef(null);
  const [text, setText] = useState("");
  const searched = useRef("");

  useEffect(() => {
    const query = text.trim();
    if (query === searched.current) return undefined;
    const timer = setTimeout(
      () => onSearch((searched.current = query)),
      query ? SEARCH_DELAY : 0,
    );
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  function clear() {
    input.current.clear();
    setText("");
  }

  return (
    <TextField
      pill
      ref={input}
      aria-label={t("common.search")}
      placeholder={placeholder ?? t("common.search")}
      maxFontSizeMultiplier={LARGEST_BAR_TEXT}
      enterKeyHint="search"
      autoCapitalize="none"
      leading={<Icon name="search" size={18} />}
      trailing={
        text ? (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t("common.clearSearch")}
            onPress={clear}
          />
        ) : null
      }
      onChangeText={setText}
      {...props}
    />
  );
}

const useStyles = themed((palette) => ({
  input: {
    ...typeStyle(typeScale.input),
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: 0,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: space.medium,
    lineHeight: typeScale.input.lineHeight,
    textAlignVertical: "top",
  },
  withTrailing: { paddingRight: space.tiny },
}));
