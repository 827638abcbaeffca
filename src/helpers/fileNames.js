import { countBytes, narrow } from "./typedInput.js";

export const NAME_BYTES = 255;

// Digits alone end a date or a version: 議事録 2024.10.15.
const EXTENSION = /(?!^)\.(?!\d+$)[A-Za-z0-9]{1,10}$/;
// NFC would rewrite the compatibility kanji that people's names are spelt with.
const COMPOSABLE = /[^\uF900-\uFAFF\u{2F800}-\u{2FA1F}]+/gu;
// Separators, control characters, the marks that reverse how a name reads, and half characters.
const UNSAFE = /[/\\\0-\x1f\x7f\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;
const ONLY_DOTS = /^\.+$/;

export const composeName = (name) =>
  name.replace(COMPOSABLE, (run) => run.normalize("NFC")).trim();

export const safeName = (name) =>
  composeName(name).replace(UNSAFE, "_").replace(ONLY_DOTS, "_");

export function splitName(name) {
  const extension = EXTENSION.exec(name)?.[0] ?? "";
  return { stem: name.slice(0, name.length - extension.length), extension };
}

export const extensionOf = (name) =>
  splitName(name).extension.slice(1).toLowerCase();

// Typing the extension as well, in any width or case, does not double it.
export function keepingExtension(typed, original) {
  const { extension } = splitName(original);
  const stemLength = Math.max(0, typed.length - extension.length);
  const typedToo =
    narrow(typed.slice(stemLength)).toLowerCase() === extension.toLowerCase();
  return (typedToo ? typed.slice(0, stemLength) : typed) + extension;
}

export function numberedName(name, number) {
  const { stem, extension } = splitName(name);
  const ending = ` (${number})${extension}`;
  const characters = [...stem];
  while (countBytes(characters.join("") + ending) > NAME_BYTES)
    characters.pop();
  return characters.join("") + ending;
}

// The native file libraries read these characters in a path as parts of a URL.
export const diskName = (name) => safeName(name).replace(/[?#%]/g, "_");

const SIZE_UNITS = ["B", "KB", "MB"];

export function formatSize(bytes) {
  const step = [1023.5, 1023.5 * 1024].filter((from) => bytes >= from).length;
  const amount = bytes / 1024 ** step;
  return `${Number(amount.toFixed(step === 2 || amount < 10 ? 1 : 0))} ${SIZE_UNITS[step]}`;
}
