import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { placeOfLink } from "./packages.js";

const BACKEND = "https://cloud.example/api";

test("a link opens inside only on the backend's exact origin", () => {
  const places = {
    inside: ["https://cloud.example", "HTTPS://Cloud.Example:443/a?b#c"],
    outside: [
      "http://cloud.example/",
      "https://cloud.example:8443/",
      "https://cloud.example.other.test/",
      "https://cloud.example@other.test/",
      "mailto:staff@sakura.example",
    ],
    nowhere: ["javascript:void 0", "file:///a", "businesscloud://open/x", ""],
  };
  for (const [place, urls] of Object.entries(places))
    for (const url of urls) assert.equal(placeOfLink(url, BACKEND), place, url);
});

test("whatever opens inside has the backend's origin for a browser too", () => {
  const piece = fc.constantFrom(..."/\\@:?#.\t ", "443", "other.test");
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
      const url = `https://cloud.example${pieces.join("")}`;
      if (placeOfLink(url, BACKEND) === "inside")
        assert.equal(new URL(url).origin, "https://cloud.example");
    }),
    { seed: 11, numRuns: 2000 },
  );
});
