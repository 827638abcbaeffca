import { deliverReadMark } from "../../api/chat.js";
import { ignoreRefusal } from "../../api/failure.js";
import { isReadBy } from "../../rules/chat.js";
import { createErrand } from "../errand.js";

const STORED_AS = "readMarks";

// How far this device has read in each room. Marks are stored until the server has them, and never hold up the outbox.
export async function openReadMarks(connection) {
  const { store, socket, device, user } = connection;
  const stored = (await store.read(STORED_AS)) ?? [];
  const marks = new Map(stored.map((mark) => [mark.roomId, mark]));
  const unsynced = new Map(marks);

  // A mark that cannot be stored is still sent; at worst its messages show as unread again.
  const save = () =>
    store.write(STORED_AS, [...unsynced.values()]).catch(() => {});

  const { run: sync, stop } = createErrand(connection, async () => {
    while (unsynced.size > 0 && socket.isReady()) {
      const [mark] = unsynced.values();
      await deliverReadMark(socket, user.id, mark, device.newId()).catch(
        ignoreRefusal,
      );
      if (unsynced.get(mark.roomId) === mark) unsynced.delete(mark.roomId);
      save();
    }
  });

  return {
    of: (roomId) => marks.get(roomId),
    all: () => [...marks.values()],
    forgetSynced() {
      for (const roomId of marks.keys())
        if (!unsynced.has(roomId)) marks.delete(roomId);
    },
    sync,
    stop,
    add(message) {
      const { roomId } = message;
      if (marks.has(roomId) && isReadBy(marks.get(roomId), message)) return;
      const mark = {
        roomId,
        messageId: message.id,
        lastReadAt: message.createdAt,
      };
      marks.set(roomId, mark);
      unsynced.set(roomId, mark);
      save();
      sync();
    },
  };
}
