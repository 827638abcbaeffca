import { validate } from "../rules/fields.js";
import { noteRecord } from "../rules/notes.js";
import { path } from "./http.js";
import { pageOf } from "./replies.js";

const notePage = pageOf(noteRecord);
// The longest note is some 300 KB, which a weak signal cannot carry in the usual time.
const timeout = 60_000;

export const listNotes = (request, params) =>
  request({
    url: "/notes",
    params: { ...params, view: "brief" },
    reply: notePage,
  });

export const readNote = (request, id) =>
  request({ url: path`/notes/${id}`, reply: noteRecord, timeout });

export const createNote = (request, data) =>
  request({ method: "POST", url: "/notes", data, reply: noteRecord, timeout });

export const changeNote = (request, id, data) =>
  request({
    method: "PATCH",
    url: path`/notes/${id}`,
    data,
    reply: noteRecord,
    timeout,
  });

export const deleteNote = (request, id, baseUpdatedAt) =>
  request({
    method: "DELETE",
    url: path`/notes/${id}`,
    params: { baseUpdatedAt },
  });

export const rivalNoteOf = (failure) =>
  validate(noteRecord, failure.body?.current).value;
