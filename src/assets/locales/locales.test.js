import { readdirSync, readFileSync } from "node:fs";
import { translators } from "./index";
import { translations } from "./translations";

const isText = (part) => typeof part === "string" || "other" in part;

const flatten = (part, path = []) =>
  isText(part)
    ? [[path.join("."), part.other ?? part]]
    : Object.entries(part).flatMap(([name, inner]) =>
        flatten(inner, [...path, name]),
      );

const shapeOf = (language) =>
  Object.fromEntries(
    flatten(translations[language]).map(([key, text]) => [
      key,
      [...new Set(text.match(/%\{\w+\}/g))].sort(),
    ]),
  );

test("both languages have the same keys and placeholders", () =>
  expect(shapeOf("ja")).toEqual(shapeOf("en")));

test("every key that the code names exists", () => {
  const sources = readdirSync("src", { recursive: true }).filter((name) =>
    name.endsWith(".js"),
  );
  const used = sources.flatMap(
    (name) =>
      readFileSync(`src/${name}`, "utf8").match(/(?<=\bt\(\s*")[\w.]+(?=")/g) ??
      [],
  );
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter((key) => !translators.en.has(key))).toEqual([]);
});

test("a user's text is never read as a placeholder", () => {
  expect(
    translators.en("locations.switched", { name: "$& %{name} {{name}}" }),
  ).toBe("Switched to $& %{name} {{name}}");
});
