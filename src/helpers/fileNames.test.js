import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  diskName,
  formatSize,
  keepingExtension,
  NAME_BYTES,
  numberedName,
  safeName,
  splitName,
} from "./fileNames.js";
import { countBytes } from "./typedInput.js";

const anyName = fc.string({
  unit: fc.constantFrom(
    ..."a.pdf/\\?#% 　\0\n勤𠮷カ\u3099\uFA19\u202E",
    "\uD800",
  ),
  maxLength: 120,
  size: "max",
});
const holds = (check) =>
  fc.assert(fc.property(anyName, check), { seed: 7, numRuns: 500 });

test("a safe name is one path segment, and stays as it is", () =>
  holds((name) => {
    const safe = safeName(name);
    assert.doesNotMatch(diskName(name), /[/\\?#%\0\n]|^\.+$/);
    assert.equal(safeName(safe), safe);
    assert.equal(decodeURIComponent(encodeURIComponent(safe)), safe);
  }));

test("a numbered name fits the limit and keeps its extension", () =>
  holds((name) => {
    const numbered = numberedName(`勤${safeName(name)}.pdf`, 12);
    assert.ok(countBytes(numbered) <= NAME_BYTES);
    assert.match(numbered, /^勤.* \(12\)\.pdf$/s);
  }));

test("composing leaves a name's own kanji and widths alone", () => {
  assert.equal(safeName(" カ\u3099イド\uFA19①.pdf"), "ガイド\uFA19①.pdf");
});

test("a rename keeps the extension once", () => {
  for (const typed of [
    "見積",
    "見積.pdf",
    "見積.PDF",
    "見積．ｐｄｆ",
    "見積。pdf",
  ])
    assert.equal(keepingExtension(typed, "a.pdf"), "見積.pdf");
  assert.equal(keepingExtension("v1.2", "README"), "v1.2");
  assert.equal(keepingExtension("最終", "議事録 2024.10.15"), "最終");
  assert.equal(keepingExtension("最終", "a.7z"), "最終.7z");
  assert.deepEqual(splitName(".env"), { stem: ".env", extension: "" });
});

test("sizes read in the unit that the limit uses", () => {
  assert.deepEqual(
    [0, 1023, 1536, 20_000, 1024 ** 2 - 1, 52_428_800].map(formatSize),
    ["0 B", "1023 B", "1.5 KB", "20 KB", "1 MB", "50 MB"],
  );
});
