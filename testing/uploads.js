import { readdirSync } from "node:fs";

// Uploads straight to the API as an account from `standIn.signIn`, and gives the whole reply.
export function upload(account, name, bytes, { type, key, ...fields } = {}) {
  const form = new FormData();
  for (const entry of Object.entries({ name, ...fields }))
    form.append(...entry);
  form.append("file", new Blob([bytes], { type }), "upload");
  return account.call(
    "POST",
    "/files",
    form,
    key && { "idempotency-key": key },
  );
}

// The storage keys on the stand-in's disk, unfinished uploads included.
export const storedBytesAt = (standIn, code) =>
  readdirSync(standIn.service.directory.find(code).folder, {
    recursive: true,
  }).flatMap((path) => path.split(/[/\\]/).slice(1));
