export const DASHES = /[ー−‐‑‒–—―]/g;
const DEMO_IN_KANA = /^(でも|デモ)$/;

export const narrow = (text) =>
  text.normalize("NFKC").trim().replace(DASHES, "-").replaceAll("。", ".");

export function cleanCode(text) {
  const code = narrow(text).toLowerCase();
  return DEMO_IN_KANA.test(code) ? "demo" : code;
}

export const cleanEmail = (text) =>
  narrow(text).replace(/@[^@]*$/, (domain) => domain.toLowerCase());

export const hasFullWidth = (text) => /[\u3000-\u9fff\uff00-\uffef]/.test(text);

export const countCharacters = (text) =>
  text.length - (text.match(/[\u{10000}-\u{10ffff}]/gu)?.length ?? 0);

export const countBytes = (text) => new TextEncoder().encode(text).length;
