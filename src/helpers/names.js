export function avatarText(displayName) {
  const parts = displayName.trim().split(/\s+/);
  const first = [...parts[0]];
  if (/^[A-Za-zÀ-ɏ]/.test(parts[0])) {
    const initials = parts.length > 1 ? [parts[0], parts.at(-1)] : parts;
    return initials.map(([initial]) => initial.toUpperCase()).join("");
  }
  return parts.length > 1 && first.length <= 2 ? parts[0] : (first[0] ?? "");
}

export const steadyNumber = (text) =>
  [...text].reduce(
    (sum, letter) => (sum * 31 + letter.codePointAt(0)) % 65521,
    0,
  );
