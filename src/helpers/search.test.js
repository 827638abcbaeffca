import assert from "node:assert/strict";
import test from "node:test";
import { searchMatcher } from "./search.js";

test("search ignores width, case, kana form, spaces and name variants", () => {
  const matching = [
    ["しふと", "シフト表"],
    ["ｼﾌﾄ", "シフト表"],
    ["ｶﾞｲﾄﾞ", "ガイド.pdf".normalize("NFD")],
    ["山田太郎", "山田 太郎"],
    ["太郎　山田", "山田 太郎"],
    ["高橋", "髙橋"],
    ["山崎", "山﨑"],
    ["吉田", "𠮷田"],
    ["ＰＤＦ", "見積.pdf"],
    ["(株)", "㈱山田建設"],
    ["4月〜6月", "4月～6月 実績.xlsx"],
    ["Aー1", "A-1棟"],
    ["03−1234", "03-1234"],
    ["霞ケ関", "霞ヶ関"],
    ["3カ月", "3ヵ月"],
    ["葛城", "葛\u{E0100}城"],
  ];
  for (const [query, target] of matching)
    assert.ok(searchMatcher(query)(target), query);
  for (const [query, target] of [
    ["かいと", "ガイド"],
    ["さとう", "佐藤"],
    [".*", "abc"],
    ["山田 花子", "山田 太郎"],
  ])
    assert.ok(!searchMatcher(query)(target), query);
});

test("a word does not match across two fields", () =>
  assert.ok(!searchMatcher("ab")("a", "b")));
