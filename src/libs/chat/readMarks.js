import { deliverReadMark } from "../../api/chat.js";
import { isRefusal } from "../../api/failure.js";
import { isReadBy } from "../../rules/chat.js";
import { createRetry } from "../retry.js";

const STORED_AS = "readMarks";

// How far this device has read in each room. Marks are stored until the server has them, and never hold up the outbox.
export async function openReadMarks({ store, socket, device, user }) {
  const stored = (await store.read(STORED_AS)) ?? [];
  const marks = new Map(stored.map((mark) => [mark.roomId, mark]));
  const unsynced = new Map(marks);
  const retry = createRetry(device, sync);
  let syncing = false;

  // A mark that cannot be stored is still sent; at worst its messages show as unread again.
  const save = () =>
    store.write(STORED_AS, [...unsynced.values()]).catch(() => {});

  async function sync() {
    if (syncing || !socket.isReady()) return;
    syncing = true;
    try {
      while (unsynced.size > 0) {
        const [mark] = unsynced.values();
        await deliverReadMark(socket, user.id, mark, device.newId()).catch(
          (error) => {
            if (!isRefusal(error)) throw error;
          },
        );
        if (unsynced.get(mark.roomId) === mark) unsynced.delete(mark.roomId);
        retry.succeeded();
        save();
      }
    } catch {
      retry.later();
    } finally {
      syncing = false;
    }
  }

  return {
    of: (roomId) => marks.get(roomId),
    all: () => [...marks.values()],
    forgetSynced() {
      for (const roomId of marks.keys())
        if (!unsynced.has(roomId)) marks.delete(roomId);
    },
    sync,
    stop: retry.cancel,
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
