import { openNotebook } from "./notebook.js";
import { prefetchNotes } from "./queries.js";

export default {
  name: "notes",
  attach: (connection) => openNotebook(connection),
  prefetch: (connection, client) => prefetchNotes(connection, client),
};
