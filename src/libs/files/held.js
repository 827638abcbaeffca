import { Failure } from "../../api/failure.js";
import { splitName } from "../../helpers/fileNames.js";

const PREFIX = "upload:";
const STORED = [
  "key",
  "order",
  "group",
  "purpose",
  "folderId",
  "name",
  "mime",
  "isOnlyCopy",
  "started",
  "handedOver",
];

// What is picked stays on the device until it is delivered or removed: its bytes in a folder that the
// system never clears, and its description as a draft, which makes it count as unsent work.
export function createHeld({ code, drafts, notice, device: { files, newId } }) {
  const stored = () => drafts.list(PREFIX).map(([, each]) => each);
  let swept;

  // Bytes that a kill left without a draft. Once a session, before anything new is put there.
  const sweep = () =>
    (swept ??= files
      .dropHeld(
        code,
        stored().map(({ copy }) => copy.name),
      )
      .catch(() => {}));

  // `job.copy` describes the held bytes, which on a full disk are older than `job.picked`.
  const save = async (job) =>
    job.copy &&
    drafts.set(PREFIX + job.key, {
      ...Object.fromEntries(STORED.map((name) => [name, job[name]])),
      copy: job.copy,
    });

  // A disk that refuses does not stop the upload, which is then the file's only way out.
  async function keep(job) {
    const { size, redraw } = job;
    const name = newId() + splitName(job.name).extension;
    try {
      await sweep();
      job.picked = await files.hold(code, name, job.picked);
      job.copy = { name, size, redraw };
      await save(job);
      return true;
    } catch (error) {
      if (error.code === "signed_out") files.release(job.picked);
      else if (!job.original) notice({ text: "files.transfers.notKept" });
      return false;
    }
  }

  return {
    restored: stored()
      .sort((a, b) => a.order - b.order)
      .map((job) => ({ ...job, size: job.copy.size, redraw: job.copy.redraw })),
    async find(job) {
      job.picked = await files.findHeld(code, job.copy.name).catch(() => null);
      if (!job.picked) throw new Failure("unreadable");
    },
    keep,
    // The original goes only once what replaces it is safe.
    async replace(job, changes) {
      Object.assign(job, changes, { original: job.picked });
      if (await keep(job)) files.release(job.original);
    },
    save: (job) => save(job).catch(() => {}),
    async forget(job) {
      if (job.copy) await drafts.remove(PREFIX + job.key);
      for (const copy of [job.picked, job.original])
        if (copy) files.release(copy);
    },
  };
}
