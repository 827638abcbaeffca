import { useFocusEffect } from "@react-navigation/native";
import { replaceEqualDeep, useQuery } from "@tanstack/react-query";
import { useCallback, useMemo, useState } from "react";
import { changeRoom, createRoom } from "../../api/chat";
import { useT } from "../../assets/locales";
import { isGone } from "../../helpers/errors";
import { searchMatcher } from "../../helpers/search";
import {
  DRAFT_PREFIX,
  TRAY_PREFIX,
  unsentByRoom,
} from "../../libs/chat/conversation";
import {
  roomKey,
  roomQuery,
  ROOMS_KEY,
  roomsQuery,
} from "../../libs/chat/queries";
import { byRecency, previewOfText } from "../../libs/chat/rooms";
import { makesPair, newRoom, roomChanges } from "../../rules/chat";
import { validate } from "../../rules/fields";
import { useWaitingTrays } from "../files/useWaitingTrays";
import { useCache, useConnection } from "../useConnection";
import { useDialogWrite } from "../useDialogWrite";
import { useRecord } from "../useServerData";

const NAMES_IN_A_TITLE = 6;

// describe(room) gives its title, and for a pair the other person.
export function useRoomNames({ find, myId }) {
  const t = useT();
  return useCallback(
    ({ name, isPair, memberIds }) => {
      if (name) return { title: name };
      const others = memberIds
        .filter((id) => id !== myId)
        .slice(0, NAMES_IN_A_TITLE)
        .map(find);
      return {
        title:
          others
            .map(({ displayName }) => displayName)
            .join(t("common.separator")) || t("chat.onlyMe"),
        partner: isPair ? others[0] : undefined,
      };
    },
    [find, myId, t],
  );
}

// Followed only while the list is on top, so that writing in a room above it renders nothing here.
function useUnsentOnFocus() {
  const { drafts, outbox } = useConnection();
  const read = useCallback(
    () => ({ entries: outbox.entries(), drafts: drafts.list(DRAFT_PREFIX) }),
    [drafts, outbox],
  );
  const [unsent, setUnsent] = useState(read);
  useFocusEffect(
    useCallback(() => {
      const update = () =>
        setUnsent((shown) => replaceEqualDeep(shown, read()));
      update();
      return outbox.subscribe(update);
    }, [outbox, read]),
  );
  return unsent;
}

export function useRoomList(people, query) {
  const t = useT();
  const describe = useRoomNames(people);
  const { entries, drafts } = useUnsentOnFocus();
  const withFiles = useWaitingTrays(TRAY_PREFIX);
  const { data, error, refresh } = useRecord(roomsQuery(useConnection()));
  const { find } = people;

  const items = useMemo(() => {
    if (!data) return [];
    const unsent = unsentByRoom(entries, drafts, withFiles);
    const listed = new Set(data.map(({ id }) => id));
    // Unsent words keep a room within reach after its writer has left it.
    const former = [...unsent.keys()]
      .filter((id) => !listed.has(id))
      .map((id) => ({ id, name: t("chat.formerRoom"), memberIds: [] }));
    const matches = searchMatcher(query);
    return [...former, ...data]
      .filter(
        ({ name, memberIds }) =>
          !query ||
          matches(
            name,
            ...memberIds
              .map((id) => id !== people.myId && find(id).displayName)
              .filter(Boolean),
          ),
      )
      .map((room) => {
        const shown = unsent.get(room.id) ?? room.lastMessage;
        return {
          ...describe(room),
          id: room.id,
          memberCount: room.memberIds.length,
          unreadCount: room.unreadCount,
          at: room.lastMessageAt,
          state: unsent.get(room.id)?.state,
          preview: shown
            ? previewOfText(shown.body ?? "") || t("chat.attachment")
            : t("chat.noMessages"),
        };
      });
  }, [data, entries, drafts, withFiles, query, describe, find, people.myId, t]);

  return { items, loaded: data !== undefined, error, refresh };
}

// The list's copy of a room is the one kept live, and opens at once; its own route adds who has read how far.
export function useRoom(id) {
  const connection = useConnection();
  const detail = useRecord(roomQuery(connection, id));
  const { data: listed } = useQuery({
    ...roomsQuery(connection),
    select: useCallback((rooms) => rooms.find((room) => room.id === id), [id]),
  });
  const gone = isGone(detail.error);
  return {
    ...detail,
    gone,
    data: gone ? undefined : (listed ?? detail.data),
    reads: detail.data?.reads,
  };
}

function storeRoom(client, room, input) {
  const { reads, ...listed } = room;
  if (!input.leave) client.setQueryData(roomKey(room.id), room);
  client.setQueryData(ROOMS_KEY, (rooms) =>
    rooms
      ?.filter(({ id }) => id !== room.id)
      .concat(input.leave ? [] : listed)
      .sort(byRecency),
  );
}

function useRoomWrite(schema, send) {
  const write = useDialogWrite({
    module: "chat",
    roots: ["room"],
    store: storeRoom,
    send,
  });
  async function save(input) {
    const { value, fields } = validate(schema, input);
    return fields ? write.refuse(fields) : write.save(value);
  }
  return { ...write, save };
}

// A pair that is already listed opens at once, also offline.
export function useRoomCreation() {
  const { client } = useCache();
  const write = useRoomWrite(newRoom, createRoom);
  const listedPair = ({ name, memberIds }) =>
    makesPair(name.trim(), memberIds.length + 1) &&
    client
      .getQueryData(ROOMS_KEY)
      ?.find((room) => room.isPair && room.memberIds.includes(memberIds[0]));
  return {
    ...write,
    save: async (input) => listedPair(input) || write.save(input),
  };
}

export const useRoomChange = (id) =>
  useRoomWrite(roomChanges, (request, changes) =>
    changeRoom(request, id, changes),
  );
