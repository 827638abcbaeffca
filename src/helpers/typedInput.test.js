import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { validate } from "../rules/fields.js";
import { locationCode } from "../rules/locations.js";
import { credentials } from "../rules/sessions.js";
import { countCharacters } from "./typedInput.js";

test("codes are read as a Japanese keyboard types them", () => {
  const typed = {
    demo: ["Demo", "ＤＥＭＯ", "　demo ", "でも", "デモ", "ﾃﾞﾓ"],
    "sakura-01": ["ｓａｋｕｒａー０１", "SAKURA−01", "sakuraｰ01"],
  };
  for (const [code, forms] of Object.entries(typed))
    for (const form of forms)
      assert.equal(validate(locationCode, form).value, code, form);
  for (const form of [
    "",
    "ab",
    "さくら",
    "sakura_01",
    "sakura 01",
    "a".repeat(21),
    "../demo",
  ]) {
    assert.deepEqual(
      validate(locationCode, form).fields,
      { body: "code_format" },
      form,
    );
  }
});

test("an email is cleaned and a password is left alone", () => {
  const read = (email) =>
    validate(credentials, { email, password: "Ｐａｓｓ 1 " });
  assert.deepEqual(read("ｔａｒｏ＠ｅｘａｍｐｌｅ。ｊｐ").value, {
    email: "taro@example.jp",
    password: "Ｐａｓｓ 1 ",
  });
  assert.equal(read(" Taro@Example.JP ").value.email, "Taro@example.jp");
  assert.equal(read("taro..x.@example.jp").value.email, "taro..x.@example.jp");
  assert.deepEqual(read("taro").fields, { email: "email_format" });
  assert.deepEqual(read("　").fields, { email: "required" });
});

test("characters are code points", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary" }),
      (text) => countCharacters(text) === [...text].length,
    ),
    { seed: 1 },
  );
});
