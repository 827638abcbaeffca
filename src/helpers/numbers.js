const SIGN = /^[-ー−‐–—▲△]/;
const CURRENCY = /^[¥\\]\s*/;
const PLAIN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;
const EXACT_DIGITS = 15;

// Gives null for no value, and NaN for anything whose meaning would be a guess.
export function readNumber(typed, unit) {
  let text = typed
    .normalize("NFKC")
    .toLowerCase()
    .trim()
    .replaceAll("、", ",")
    .replaceAll("。", ".");
  if (!text) return null;
  const suffix = (unit || "円").normalize("NFKC").toLowerCase();
  if (text.endsWith(suffix)) text = text.slice(0, -suffix.length).trim();
  // On a receipt a dash closes the amount: ¥12,800-
  if (CURRENCY.test(text))
    text = text.replace(CURRENCY, "").replace(/[-ー−]$/, "");
  const negative = SIGN.test(text);
  text = text.replace(SIGN, "").replace(CURRENCY, "");
  if (!PLAIN.test(text) || text.replace(/\D/g, "").length > EXACT_DIGITS)
    return NaN;
  const size = Number(text.replaceAll(",", ""));
  return negative && size > 0 ? -size : size;
}

export const formatNumber = (number) =>
  number.toLocaleString("en-US", { maximumSignificantDigits: EXACT_DIGITS });
