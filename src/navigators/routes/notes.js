import { NoteScreen } from "../../screens/notes/NoteScreen";
import { NotesScreen } from "../../screens/notes/NotesScreen";

export default { Notes: () => NotesScreen, Note: () => NoteScreen };
