import assert from "node:assert/strict";
import test from "node:test";
import { avatarText } from "./names.js";

test("an avatar shows a short family name, or one character, or initials", () => {
  const expected = {
    "山田 太郎": "山田",
    "山田　太郎": "山田",
    "林 誠": "林",
    "佐々木 花子": "佐",
    山田太郎: "山",
    "𠮷田 健": "𠮷田",
    "グエン ティ ラン": "グ",
    "Maria Santos": "MS",
    "": "",
  };
  for (const [name, text] of Object.entries(expected))
    assert.equal(avatarText(name), text);
});
