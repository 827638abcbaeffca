import { isGone } from "../../helpers/errors.js";
import { roomKey, ROOMS_KEY, timelineKey } from "./queries.js";
import {
  byRecency,
  isReadToEnd,
  withLastMessage,
  withMemberRead,
  withOwnRead,
} from "./rooms.js";
import { EMPTY_TIMELINE, withArrival } from "./timeline.js";

// Writing to a query makes it look fresh, and a fetch under way would overwrite the edit: both need another fetch.
function amend(cache, queryKey, edit) {
  const state = cache.client.getQueryState(queryKey);
  if (!state || isGone(state.error)) return;
  const edited = state.data && edit(state.data);
  if (state.data && edited === state.data) return;
  if (edited)
    cache.client.setQueryData(queryKey, edited, {
      updatedAt: state.dataUpdatedAt,
    });
  if (state.isInvalidated || state.fetchStatus !== "idle")
    cache.refresh("room");
}

const listedRoom = (cache, roomId) =>
  cache.client.getQueryData(ROOMS_KEY)?.find(({ id }) => id === roomId);

const amendListedRoom = (cache, roomId, edit) =>
  amend(cache, ROOMS_KEY, (rooms) => {
    const room = listedRoom(cache, roomId);
    const edited = room && edit(room);
    if (room && edited === room) return rooms;
    return rooms.map((each) => (each === room ? edited : each)).sort(byRecency);
  });

export function takeMessage({ cache, user, parts }, message) {
  cache.client.setQueryData(
    timelineKey(message.roomId),
    (timeline = EMPTY_TIMELINE) =>
      withArrival(timeline, message, parts.chat.stream()),
  );
  amendListedRoom(cache, message.roomId, (room) =>
    withLastMessage(room, message, user.id),
  );
}

export const takeOwnMark = ({ cache }, mark) =>
  amendListedRoom(cache, mark.roomId, (room) => withOwnRead(room, mark));

export function takeRead(connection, read) {
  const { cache, user } = connection;
  if (read.userId !== user.id)
    return amend(cache, roomKey(read.roomId), (room) =>
      withMemberRead(room, read),
    );
  takeOwnMark(connection, read);
  const room = listedRoom(cache, read.roomId);
  if (room?.unreadCount > 0 && !isReadToEnd(room, read)) cache.refresh("room");
  cache.refresh("dashboard");
}
