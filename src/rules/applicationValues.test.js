import assert from "node:assert/strict";
import test from "node:test";
import { checkDraft, checkSubmission } from "./applicationValues.js";

const field = (type, more) => [{ name: "it", type, required: true, ...more }];
const outcome = (check, fields, it) => {
  const { values, errors } = check(fields, { it });
  return errors ? { error: errors.it } : values.it;
};

test("each kind of field is checked on submit", () => {
  const cases = [
    [field("text"), "　　", { error: "required" }],
    [field("text"), " ①㎡ ", "①㎡"],
    [field("text"), "𠮷".repeat(200), "𠮷".repeat(200)],
    [field("text"), "あ".repeat(201), { error: "too_long" }],
    [field("number"), 0, 0],
    [field("number"), 1e-7, 1e-7],
    [field("number"), 0.1 + 0.2, { error: "invalid_number" }],
    [field("number"), "￥１２，８００", 12800],
    [field("number"), "1万", { error: "invalid_number" }],
    [field("date"), "2027-02-30", { error: "invalid_date" }],
    [field("time"), "24:00", { error: "invalid_time" }],
    [
      field("select", { options: ["有給"] }),
      "無給",
      { error: "invalid_option" },
    ],
    [field("checkbox"), false, { error: "required" }],
    [field("checkbox", { required: false }), false, false],
    [field("file"), [], { error: "required" }],
    [field("file"), "a", ["a"]],
    [field("signature"), undefined, { error: "web_only" }],
    [field("signature"), { by: "web" }, { by: "web" }],
  ];
  for (const [fields, typed, expected] of cases)
    assert.deepEqual(outcome(checkSubmission, fields, typed), expected);
});

test("a draft may be incomplete or half typed, but not past a limit", () => {
  const files = Array.from({ length: 21 }, (_, index) => `file-${index}`);
  assert.deepEqual(checkDraft(field("text"), {}), { values: {} });
  assert.equal(outcome(checkDraft, field("number"), "1万"), "1万");
  assert.deepEqual(outcome(checkDraft, field("textarea"), "あ".repeat(4001)), {
    error: "too_long",
  });
  assert.deepEqual(outcome(checkDraft, field("file"), files), {
    error: "too_many_files",
  });
});
