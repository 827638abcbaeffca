import { findUpload, uploadFields, uploadFile } from "../../api/files.js";
import { shareOf, whileMoving } from "./transfer.js";

const LARGE = 2 * 1024 * 1024;

// Resolves to the file's record. A small request goes first wherever a large one might be wasted:
// the last attempt may have arrived, the signal may still be gone, or the token may have expired.
export async function transmit(connection, job, onProgress) {
  const { device, request } = connection;
  if (job.mayBeStored) {
    const arrived = await findUpload(request, job.key);
    if (arrived) return arrived;
  } else if (job.size > LARGE || !connection.isOnline())
    await connection.refreshProfile();
  const form = device.files.formOf(uploadFields(job), {
    ...job.picked,
    mime: job.mime,
  });
  return whileMoving(
    device,
    job.stop.signal,
    (bytes) => onProgress(shareOf(bytes, job.size)),
    (transfer) => {
      job.mayBeStored = true;
      return uploadFile(connection.requestOnce(job.key), form, transfer);
    },
  );
}
