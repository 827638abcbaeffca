import { createHash } from "node:crypto";
import * as v from "valibot";
import { keyword } from "./fields.js";

export const seedId = v.pipe(keyword, v.uuid("not_a_uuid"));

// An entry without an id gets one from what names it, so applying a seed again adds nothing twice.
export const derivedId = (...names) =>
  createHash("sha256")
    .update(JSON.stringify(names))
    .digest("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
