import { useCallback, useState } from "react";
import { useT } from "../../assets/locales";
import { MemberSheet } from "../../components/chat/MemberSheet";
import { RoomRow } from "../../components/chat/RoomRow";
import { ListControls, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { SearchField, TextField } from "../../components/TextField";
import { useRoomCreation, useRoomList } from "../../hooks/chat/useRooms";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import { TITLE_LIMIT } from "../../rules/fields";

function NewRoomSheet({ people, onStarted, onClose }) {
  const t = useT();
  const creation = useRoomCreation();
  const [name, setName] = useState("");
  const nameTooLong = creation.problem === "too_long";
  return (
    <MemberSheet
      visible
      title={t("chat.newRoom")}
      {...{ people, onClose }}
      excludedIds={[people.myId]}
      write={{ ...creation, problem: !nameTooLong && creation.problem }}
      actionFor={(count) =>
        t(count > 1 ? "chat.startWith" : "chat.start", { count })
      }
      renderExtra={(ids) =>
        (ids.length > 1 || name !== "") && (
          <TextField
            label={t("chat.roomName")}
            limit={TITLE_LIMIT}
            readOnly={creation.busy}
            error={nameTooLong && creation.problem}
            defaultValue={name}
            onChangeText={setName}
          />
        )
      }
      onSave={async (memberIds) => {
        const room = await creation.save({ name, memberIds });
        if (!room) return;
        onClose();
        onStarted(room.id);
      }}
    />
  );
}

export function RoomsScreen({ navigation }) {
  const t = useT();
  const today = useToday();
  const people = usePeople();
  const [query, setQuery] = useState("");
  const [starting, setStarting] = useState(false);
  const list = useRoomList(people, query);
  const open = useCallback(
    (id) => navigation.navigate("Room", { id }),
    [navigation],
  );
  const renderRoom = useCallback(
    ({ item }) => <RoomRow {...item} today={today} onOpen={open} />,
    [today, open],
  );

  return (
    <Screen
      tab
      title={t("chat.title")}
      floatingButton={{
        title: t("chat.newRoom"),
        onPress: () => setStarting(true),
      }}
    >
      <ListControls>
        <SearchField placeholder={t("chat.searchRooms")} onSearch={setQuery} />
      </ListControls>
      <PagedList
        cards
        floatingButton
        list={list}
        searching={query !== ""}
        empty={{
          icon: "chatbubbles-outline",
          title: t("chat.empty.title"),
          message: t("chat.empty.message"),
        }}
        renderItem={renderRoom}
      />
      {starting && (
        <NewRoomSheet
          people={people}
          onStarted={open}
          onClose={() => setStarting(false)}
        />
      )}
    </Screen>
  );
}
