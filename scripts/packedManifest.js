import { readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, sourcesUnder } from "./setUp.js";

export const MANIFEST = join(ROOT, "package.json");
export const SET_ASIDE = join(ROOT, "package.checkout.json");

const SERVER_FOLDERS = ["stand-in", "src/helpers", "src/rules"];

// The package holds the app already built, so it needs only what the stand-in imports, and not React Native.
export function packedManifest({ devDependencies, main, ...manifest }) {
  const code = SERVER_FOLDERS.flatMap(sourcesUnder)
    .map((file) => readFileSync(join(ROOT, file), "utf8"))
    .join("\n");
  const isImported = ([name]) =>
    code.includes(`from "${name}"`) || code.includes(`from "${name}/`);
  return {
    ...manifest,
    scripts: { postpack: manifest.scripts.postpack },
    dependencies: Object.fromEntries(
      Object.entries(manifest.dependencies).filter(isImported),
    ),
  };
}
