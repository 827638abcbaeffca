import { renameSync } from "node:fs";
import { MANIFEST, SET_ASIDE } from "./packedManifest.js";

renameSync(SET_ASIDE, MANIFEST);
