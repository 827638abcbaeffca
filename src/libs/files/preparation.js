import { Failure } from "../../api/failure.js";
import { safeName, splitName } from "../../helpers/fileNames.js";
import { createTurns } from "../../helpers/inTurn.js";
import { inJapan } from "../../helpers/japanTime.js";
import { validate } from "../../rules/fields.js";
import {
  FILE_LIMIT,
  isCameraFormat,
  mimeOf,
  newUpload,
  PHOTO_EDGE,
} from "../../rules/files.js";

export function describePicked(picked, purpose, now) {
  const time = inJapan(now).format("YYYYMMDD_HHmmss");
  const name = safeName(
    picked.name || `IMG_${time}.${picked.extension || "jpg"}`,
  );
  const mime = mimeOf(name, picked.mime);
  return purpose !== "drive" && (picked.isPhoto || isCameraFormat({ mime }))
    ? { name: `${splitName(name).stem}.jpg`, mime: "image/jpeg", redraw: true }
    : { name, mime, redraw: false };
}

const failAs = (code) => () => {
  throw new Failure(code);
};

// Two queues, so that a photo just taken never waits for the disk behind thirty being redrawn.
export function createPreparation({ files }, held) {
  const takeIn = createTurns();
  // One at a time: a decoded photo takes tens of megabytes.
  const draw = createTurns();

  // The size is always measured: pickers leave it out, or report the original's.
  async function admit(job) {
    const { fields } = validate(newUpload, job);
    if (fields) throw new Failure(fields.name);
    job.size = await files.measure(job.picked).catch(failAs("unreadable"));
    if (job.size > FILE_LIMIT && !job.redraw) throw new Failure("too_large");
    await held.keep(job);
  }

  async function redraw(job) {
    if (!job.redraw || job.stop.signal.aborted) return;
    const picked = await files.shrinkPhoto(job.picked, PHOTO_EDGE);
    const size = await files.measure(picked);
    await held.replace(job, { picked, size, redraw: false });
  }

  return {
    admit: (job) => takeIn(() => admit(job)),
    redraw: (job) => draw(() => redraw(job)).catch(failAs("not_converted")),
  };
}
