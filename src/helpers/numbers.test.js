import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { formatNumber, readNumber } from "./numbers.js";

const READINGS = [
  [1234, ["１２３４", "1,234", "１，２３４", "1、234", " 1234　"]],
  [12800, ["¥12,800", "￥１２，８００", "\\12,800", "12,800円", "¥12,800-"]],
  [1.5, ["１．５", "1。5"]],
  [-500, ["－500", "−500", "▲500", "-¥500", "¥-500"]],
  [0, ["0", "０", "-0"]],
  [null, ["", "　"]],
  [
    NaN,
    [
      "1,23",
      "1.2.3",
      "1e3",
      "1万",
      "千円",
      "円",
      "500-",
      "0,123",
      "1 2",
      "--5",
      "1234567890123456",
    ],
  ],
];

test("numbers are read as people type them, and never guessed", () => {
  for (const [number, typings] of READINGS)
    for (const typed of typings) assert.equal(readNumber(typed), number, typed);
});

test("a field's own unit may follow the number, and no other", () => {
  assert.equal(readNumber("１．５日", "日"), 1.5);
  assert.equal(readNumber("12ＫＭ", "km"), 12);
  assert.equal(readNumber("12", ""), 12);
  assert.equal(readNumber("3円", "日"), NaN);
});

test("a number as shown reads back as itself, at either width", () => {
  const widen = (text) =>
    text.replace(/./g, (each) =>
      String.fromCharCode(each.charCodeAt(0) + 0xfee0),
    );
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(1, 10, 1000), (whole, scale) => {
      const shown = formatNumber(whole / scale);
      assert.equal(readNumber(shown), whole / scale);
      assert.equal(readNumber(widen(shown)), whole / scale);
    }),
    { seed: 5 },
  );
});
