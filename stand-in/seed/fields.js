import { stripVTControlCharacters } from "node:util";
import * as v from "valibot";
import { requiredText, TITLE_LIMIT } from "../../src/rules/fields.js";

// A word from a fixed list, in any width or case.
export const keyword = v.pipe(
  v.string(),
  v.transform((text) => text.normalize("NFKC").trim().toLowerCase()),
  v.nonEmpty("required"),
);

// Names are shown on one line, and a pasted cell can bring line breaks and control characters.
export const oneLineName = v.pipe(
  v.string("required"),
  v.transform((text) =>
    stripVTControlCharacters(text).replace(/[\p{Cc}\u00a0]+/gu, " "),
  ),
  requiredText(TITLE_LIMIT),
);
