import { DASHES } from "./typedInput.js";

const VARIANTS = {
  "〜": "~",
  ゕ: "か",
  ゖ: "け",
  髙: "高",
  﨑: "崎",
  𠮷: "吉",
  邊: "辺",
  邉: "辺",
  齋: "斎",
  齊: "斎",
  斉: "斎",
  澤: "沢",
};
const ANY_VARIANT = new RegExp(Object.keys(VARIANTS).join("|"), "gu");
const GLYPH_SELECTORS = /[\uFE00-\uFE0F\u{E0100}-\u{E01EF}]/gu;
const KATAKANA_TO_HIRAGANA = 0x60;
const LONGEST_NUMBER = 20;

// The stand-in stores its keys, so a change here needs a migration that makes them again.
const fold = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    )
    .replace(ANY_VARIANT, (variant) => VARIANTS[variant])
    .replace(DASHES, "-")
    .replace(GLYPH_SELECTORS, "");

export const searchKey = (...texts) =>
  texts.map((text) => fold(text ?? "").replace(/\s/g, "")).join(" ");

// 4月 comes before 10月.
export const sortKey = (name) =>
  searchKey(
    name.replace(/[\d０-９]+/g, (digits) =>
      digits.padStart(LONGEST_NUMBER, "0"),
    ),
  );

export const searchWords = (query) => fold(query).split(/\s+/).filter(Boolean);

export function searchMatcher(query) {
  const words = searchWords(query);
  return (...texts) => {
    if (words.length === 0) return true;
    const key = searchKey(...texts);
    return words.every((word) => key.includes(word));
  };
}
