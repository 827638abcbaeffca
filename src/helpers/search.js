const NAME_VARIANTS = {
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
const ANY_VARIANT = new RegExp(Object.keys(NAME_VARIANTS).join("|"), "gu");
const KATAKANA_TO_HIRAGANA = 0x60;

const fold = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    )
    .replace(ANY_VARIANT, (kanji) => NAME_VARIANTS[kanji]);

export const searchKey = (...texts) =>
  texts.map((text) => fold(text ?? "").replace(/\s/g, "")).join(" ");

export const searchWords = (query) => fold(query).split(/\s+/).filter(Boolean);

export function searchMatcher(query) {
  const words = searchWords(query);
  return (...texts) => {
    if (words.length === 0) return true;
    const key = searchKey(...texts);
    return words.every((word) => key.includes(word));
  };
}
