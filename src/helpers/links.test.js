import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { splitLinks } from "./links.js";

const linksIn = (body) =>
  splitLinks(body)
    .filter(({ isLink }) => isLink)
    .map(({ text }) => text);

test("a link ends where the sentence takes over", () => {
  for (const [body, ...links] of [
    [
      "資料（https://example.com/a?b=1&c=%E3%81%82）です",
      "https://example.com/a?b=1&c=%E3%81%82",
    ],
    [
      "https://example.com/a。「http://example.com/b」、",
      "https://example.com/a",
      "http://example.com/b",
    ],
    ["https://example.com/aを見て", "https://example.com/a"],
    ...["(最新版)", "(2版)", "[重要]", "([仮])"].map((note) => [
      `https://example.com/a.pdf${note}`,
      "https://example.com/a.pdf",
    ]),
    ["See (https://example.com/a_(b)).", "https://example.com/a_(b)"],
    ['<a href="https://example.com">x</a>', "https://example.com"],
    ["javascript:alert(1) tel:000 https://..."],
  ])
    assert.deepEqual(linksIn(body), links);
});

test("splitting keeps every character", () => {
  const piece = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("https://a.example", ")", ".", "http://"),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const body = pieces.join("");
      assert.equal(
        splitLinks(body)
          .map(({ text }) => text)
          .join(""),
        body,
      );
    }),
    { seed: 4 },
  );
});
