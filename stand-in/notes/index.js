import { randomUUID } from "node:crypto";
import * as v from "valibot";
import { instant } from "../../src/rules/fields.js";
import {
  BRIEF_LENGTH,
  isBlankNote,
  newNote,
  noteChanges,
  noteRecord,
} from "../../src/rules/notes.js";
import { searchKeysAgain } from "../core/database.js";
import { laterThan } from "../core/operations.js";
import { found, invalid, Refusal } from "../core/refusal.js";
import { demo } from "./demo.js";

const OPENING = `substr(body, 1, ${BRIEF_LENGTH})`;
const BRIEF = {
  select: `id, ownerId, title, conflictOf, updatedAt, ${OPENING} AS body, octet_length(body) > octet_length(${OPENING}) AS partial`,
  present: (row) => ({ ...row, partial: Boolean(row.partial) }),
};

// A note's title is as private as its body, so the log has neither.
const logged = (action) => ({ action, targetType: "note" });

const ownNote = ({ db, user }, id) =>
  db.get(
    "SELECT id, ownerId, title, body, conflictOf, updatedAt FROM notes WHERE id = :id AND ownerId = :me",
    { id, me: user.id },
  );

function requireUnchanged(note, baseUpdatedAt) {
  if (baseUpdatedAt && baseUpdatedAt !== note.updatedAt)
    throw new Refusal(409, "conflict", { current: note });
}

const withKnownOriginal = (context, content) =>
  content.conflictOf && !ownNote(context, content.conflictOf)
    ? { ...content, conflictOf: null }
    : content;

// The writing session is left out: it would download each of its own autosaves again.
function announce({ send, user, session }, note) {
  send(
    [user.id],
    { type: "changed", targetType: "note", targetId: note.id },
    (peer) => peer.sessionId !== session.id,
  );
  return note;
}

export default {
  name: "notes",
  migrations: [
    `CREATE TABLE notes (id TEXT PRIMARY KEY, ownerId TEXT NOT NULL, title TEXT NOT NULL, conflictOf TEXT, updatedAt TEXT NOT NULL,
       body TEXT NOT NULL, searchKey TEXT GENERATED ALWAYS AS (search_key(title, body)) STORED);
     CREATE INDEX notesOfOwner ON notes (ownerId, updatedAt);
     CREATE INDEX notesInConflict ON notes (conflictOf) WHERE conflictOf IS NOT NULL;`,
    searchKeysAgain("notes", "title"),
  ],
  demo,
  routes: [
    {
      method: "GET",
      path: "/notes",
      summary:
        "One's own notes, last changed first; a brief view cuts long bodies and marks them partial",
      query: { view: v.optional(v.picklist(["full", "brief"])) },
      reply: noteRecord,
      list: ({ user, query }) => ({
        ...(query.view === "brief" && BRIEF),
        from: "notes",
        where: ["ownerId = :me"],
        values: { me: user.id },
        search: "searchKey",
        orderBy: ["updatedAt", "rowid"],
        descending: true,
      }),
    },
    {
      method: "POST",
      path: "/notes",
      summary: "Create a note, under the client's id if it gives one",
      body: newNote,
      reply: noteRecord,
      status: 201,
      log: logged("create"),
      handle(context) {
        const { db, user, body, now } = context;
        const note = {
          id: randomUUID(),
          title: "",
          body: "",
          ...withKnownOriginal(context, body),
          ownerId: user.id,
          updatedAt: now,
        };
        if (isBlankNote(note)) throw invalid({ body: "required" });
        if (db.find("notes", note.id))
          throw new Refusal(409, "conflict", {
            current: ownNote(context, note.id),
          });
        return announce(context, db.insert("notes", note));
      },
    },
    {
      method: "GET",
      path: "/notes/:id",
      summary: "One note",
      reply: noteRecord,
      handle: (context) => found(ownNote(context, context.params.id)),
    },
    {
      method: "PATCH",
      path: "/notes/:id",
      summary:
        "Change a note; a stale baseUpdatedAt gets 409 with the current note",
      body: noteChanges,
      reply: noteRecord,
      log: logged("update"),
      handle(context) {
        const { baseUpdatedAt, ...content } = context.body;
        const note = found(ownNote(context, context.params.id));
        requireUnchanged(note, baseUpdatedAt);
        return announce(
          context,
          context.db.update("notes", note.id, {
            ...withKnownOriginal(context, content),
            updatedAt: laterThan(note.updatedAt, context.now),
          }),
        );
      },
    },
    {
      method: "DELETE",
      path: "/notes/:id",
      summary: "Delete a note, unless it has changed since baseUpdatedAt",
      query: { baseUpdatedAt: v.optional(instant) },
      status: 204,
      log: logged("delete"),
      handle(context) {
        const { db, params, query } = context;
        const note = found(ownNote(context, params.id));
        requireUnchanged(note, query.baseUpdatedAt);
        db.remove("notes", note.id);
        db.run(
          "UPDATE notes SET conflictOf = NULL WHERE conflictOf = :id",
          params,
        );
        return announce(context, { id: note.id });
      },
    },
  ],
};
