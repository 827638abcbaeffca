import { readFileSync, writeFileSync } from "node:fs";
import "./build-web.js";
import { MANIFEST, packedManifest, SET_ASIDE } from "./packedManifest.js";

// npm packs the package.json that is on disk. postpack.js puts the checkout's own back.
const text = readFileSync(MANIFEST, "utf8");
const packed = packedManifest(JSON.parse(text));
writeFileSync(SET_ASIDE, text, { flag: "wx" });
writeFileSync(MANIFEST, `${JSON.stringify(packed, null, 2)}\n`);
