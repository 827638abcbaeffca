import { Fragment, useRef, useState } from "react";
import { View } from "react-native";
import { useT } from "../../assets/locales";
import { IconButton } from "../../components/Button";
import { Composer } from "../../components/chat/Composer";
import { MessageList } from "../../components/chat/MessageList";
import { AttachmentTray } from "../../components/files/AttachmentTray";
import { Notice } from "../../components/Notice";
import { ListControls, StaleNotice } from "../../components/PagedList";
import { Screen, ScrollBody } from "../../components/Screen";
import { EmptyState, FailedState, Skeleton } from "../../components/States";
import { needsTelling } from "../../helpers/errors";
import { useComposer, useStrandedRows } from "../../hooks/chat/useComposer";
import {
  useConversation,
  useUnsentRows,
} from "../../hooks/chat/useConversation";
import { useRoom, useRoomNames } from "../../hooks/chat/useRooms";
import { usePeople } from "../../hooks/usePeople";
import { useMessageRows } from "./useMessageRows";

function NoMessages({ conversation: { hasOlder, error, refresh } }) {
  const t = useT();
  if (hasOlder)
    return error ? (
      <FailedState error={error} onRetry={refresh} />
    ) : (
      <Skeleton />
    );
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t("chat.noMessages")}
      message={t("chat.sayHello")}
    />
  );
}

const drawRows = (rows, renderRow) =>
  rows.map((item) => <Fragment key={item.key}>{renderRow({ item })}</Fragment>);

const UnsentMessages = ({ id, messages, renderRow }) =>
  drawRows(useUnsentRows(id, messages), renderRow);

function Conversation({ ref, id, room }) {
  const [atLatest, setAtLatest] = useState(true);
  const conversation = useConversation(id, room.data, atLatest);
  const { renderRow, sheet } = useMessageRows(room);
  const { messages, isEmpty, error, refresh } = conversation;
  if (isEmpty) return <NoMessages conversation={conversation} />;
  return (
    <>
      {needsTelling(error) && (
        <ListControls>
          <StaleNotice error={error} onRetry={refresh} />
        </ListControls>
      )}
      <MessageList
        {...{ ref, conversation, renderRow, atLatest }}
        unsent={<UnsentMessages {...{ id, messages, renderRow }} />}
        newCount={room.data?.unreadCount}
        onAtLatest={setAtLatest}
      />
      {sheet}
    </>
  );
}

function FormerRoom({ id, room }) {
  const t = useT();
  const rows = useStrandedRows(id);
  const { renderRow, sheet } = useMessageRows(room);
  const { attachments } = useComposer(id);
  if (rows.length === 0 && attachments.items.length === 0)
    return <FailedState error={room.error} />;
  return (
    <ScrollBody>
      <Notice tone="warning" text={t("chat.left")} />
      <View>{drawRows(rows, renderRow)}</View>
      <AttachmentTray attachments={attachments} />
      {sheet}
    </ScrollBody>
  );
}

function Writing({ id, onSent }) {
  const composer = useComposer(id);
  return <Composer key={composer.edition} {...{ composer, onSent }} />;
}

function Room({ id, navigation }) {
  const t = useT();
  const room = useRoom(id);
  const describe = useRoomNames(usePeople());
  const list = useRef(null);
  if (room.gone)
    return (
      <Screen title={t("chat.title")}>
        <FormerRoom {...{ id, room }} />
      </Screen>
    );
  return (
    <Screen
      title={room.data ? describe(room.data).title : t("chat.title")}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t("chat.search.title")}
            onPress={() => navigation.navigate("RoomSearch", { id })}
          />
          <IconButton
            icon="people-outline"
            label={t("chat.room.title")}
            onPress={() => navigation.navigate("RoomDetails", { id })}
          />
        </>
      }
      footer={<Writing id={id} onSent={() => list.current?.showLatest()} />}
    >
      <Conversation ref={list} {...{ id, room }} />
    </Screen>
  );
}

// Keyed, so that one room's draft and reading place never carry over to another.
export const RoomScreen = ({ route: { params }, navigation }) => (
  <Room key={params.id} id={params.id} navigation={navigation} />
);
