import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, readFileSync, symlinkSync } from "node:fs";
import { dirname, join } from "node:path";
import { test } from "node:test";
import { scratchFolder } from "../testing/standIn.js";
import { MANIFEST, packedManifest } from "./packedManifest.js";
import { ROOT } from "./setUp.js";

test("the packed command loads with only the files and dependencies that it lists", () => {
  const { bin, dependencies, files } = packedManifest(
    JSON.parse(readFileSync(MANIFEST, "utf8")),
  );
  assert.equal(dependencies["react-native"], undefined);

  const folder = scratchFolder();
  for (const path of ["package.json", ...files])
    if (!/^(!|dist\/)/.test(path))
      cpSync(join(ROOT, path), join(folder, path), { recursive: true });
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, "node_modules", name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, "node_modules", name), link, "junction");
  }
  const command = join(folder, bin["business-cloud-client"]);
  assert.match(
    String(execFileSync(process.execPath, [command, "--help"])),
    /--port/,
  );
});
