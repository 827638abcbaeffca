import { I18n } from "i18n-js";
import { createContext, useContext } from "react";
import { remembered } from "../../helpers/remembered";
import { translations } from "./translations";

const PLACEHOLDER = /%\{(\w+)\}/g;

function translatorFor(language) {
  const i18n = new I18n({}, { locale: language });
  // The constructor would copy every string of both languages during the launch.
  i18n.translations = translations;
  // One pass, so that a user's own "%{name}" or "$&" stays text.
  i18n.interpolate = (self, message, values) =>
    message.replace(PLACEHOLDER, (whole, name) => show(values[name]));
  const plain = remembered((key) => i18n.t(key));
  const t = (key, values) => (values ? i18n.t(key, values) : plain(key));
  t.language = language;
  t.has = (key) =>
    key
      .split(".")
      .reduce((part, name) => part?.[name], translations[language]) !==
    undefined;
  // A module words an error code in its own `errors`; the common wording covers the rest.
  t.error = (code, { module, ...values } = {}) =>
    t(
      [
        `${module}.errors.${code}`,
        `common.errors.${code}`,
        "common.errors.unknown",
      ].find(t.has),
      values,
    );
  return t;
}

const show = (value) =>
  typeof value === "number"
    ? String(value).replace(/\B(?=(\d{3})+$)/g, ",")
    : String(value ?? "");

export const translators = { en: translatorFor("en"), ja: translatorFor("ja") };

export const TranslatorContext = createContext(translators.en);

export const useT = () => useContext(TranslatorContext);
