import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./setUp.js";

export const LICENCE_FILE = join(ROOT, "src/assets/licences.json");

// The stand-in's packages, build tools, and Firebase's browser SDK: none of them is in the app.
const NOT_SHIPPED =
  /^(@fastify\/|fastify$|better-sqlite3$|expo-(dev-|build-properties|modules-autolinking)|@expo\/(cli|config|fingerprint|metro$|metro-config|local-build|image-utils|env|plist|prebuild|require-utils|devtools|spawn|xcpretty)|@react-native\/(codegen|community-cli|gradle|babel|metro|dev-middleware)|@babel\/(?!runtime)|babel-|metro-(?!runtime)|hermes-|@?jest|@types\/|react-devtools|firebase$|(yargs|commander|glob|tinyglobby|ws|xcode|chalk|typescript)$)/;

const LICENCE_NAME = /^(licen[sc]e|copying)/i;
const COPYRIGHT = /^\W*(copyright (\(c\)|©|\d{4})|©).*$/gim;

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), "utf8"));

function shippedFolders() {
  const { packages } = readJson("package-lock.json");
  const folders = new Set([""]);
  function resolve(from, name) {
    const folder = `${from && `${from}/`}node_modules/${name}`;
    if (packages[folder] || !from) return folder;
    return resolve(
      from.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ""),
      name,
    );
  }
  for (const from of folders)
    for (const name of Object.keys(packages[from].dependencies ?? {}))
      if (!NOT_SHIPPED.test(name)) folders.add(resolve(from, name));
  folders.delete("");
  return [...folders];
}

const paragraphsOf = (text) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);

function describe(folder) {
  const { name, license, licenses } = readJson(`${folder}/package.json`);
  const text = readdirSync(join(ROOT, folder))
    .filter((file) => LICENCE_NAME.test(file))
    .sort()
    .map((file) => readFileSync(join(ROOT, folder, file), "utf8"))
    .join("\n\n")
    .replaceAll("\r", "");
  return {
    name,
    licence: license ?? licenses[0].type,
    text: paragraphsOf(text.replace(COPYRIGHT, "\n$&\n")),
  };
}

// Licences repeat each other, so each paragraph is stored once and a package lists their numbers.
export function collectLicences() {
  const byName = new Map(
    shippedFolders()
      .map(describe)
      .map((each) => [each.name, each]),
  );
  const sorted = [...byName.keys()].sort().map((name) => byName.get(name));
  const paragraphs = [...new Set(sorted.flatMap(({ text }) => text))];
  return {
    packages: sorted.map(({ name, licence, text }) => ({
      name,
      licence,
      text: text.map((paragraph) => paragraphs.indexOf(paragraph)).join(" "),
    })),
    paragraphs,
  };
}
