import { Failure } from "../../api/failure.js";
import { safeName, splitName } from "../../helpers/fileNames.js";
import { inJapan } from "../../helpers/japanTime.js";
import { validate } from "../../rules/fields.js";
import {
  FILE_LIMIT,
  mimeOf,
  newUpload,
  PHOTO_EDGE,
} from "../../rules/files.js";

const isShrunk = (picked, purpose) => picked.isPhoto && purpose !== "drive";

export function describePicked(picked, purpose, now) {
  const time = inJapan(now).format("YYYYMMDD_HHmmss");
  const name = safeName(
    picked.name || `IMG_${time}.${picked.extension || "jpg"}`,
  );
  return isShrunk(picked, purpose)
    ? { name: `${splitName(name).stem}.jpg`, mime: "image/jpeg" }
    : { name, mime: mimeOf(name, picked.mime) };
}

// The size is always measured: pickers leave it out, or report the original's.
export async function prepare({ files }, job) {
  const { fields } = validate(newUpload, job);
  if (fields) throw new Failure(fields.name);
  try {
    if (isShrunk(job.picked, job.purpose)) {
      const original = job.picked;
      job.picked = await files.shrinkPhoto(original, PHOTO_EDGE);
      files.release(original);
    }
    job.size = await files.measure(job.picked);
  } catch {
    throw new Failure("unreadable");
  }
  if (job.size > FILE_LIMIT) throw new Failure("too_large");
}
