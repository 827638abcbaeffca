import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { RowGroup, Section } from "../../components/Card";
import { MemberSheet } from "../../components/chat/MemberSheet";
import { RoomAvatar } from "../../components/chat/RoomRow";
import { Dialog } from "../../components/Dialog";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { Pill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { Text } from "../../components/Text";
import { TextField } from "../../components/TextField";
import { Avatar, Tile } from "../../components/Tile";
import { nameAmong } from "../../components/wording";
import {
  useRoom,
  useRoomChange,
  useRoomNames,
} from "../../hooks/chat/useRooms";
import { usePeople } from "../../hooks/usePeople";
import { TITLE_LIMIT } from "../../rules/fields";

function NameDialog({ room, change, onClose }) {
  const t = useT();
  const [name, setName] = useState(room.name);
  return (
    <Dialog
      visible
      icon="pencil-outline"
      title={t("chat.room.rename")}
      action={t("common.save")}
      busy={change.busy}
      onClose={onClose}
      onConfirm={async () => (await change.save({ name })) && onClose()}
    >
      <TextField
        autoFocus
        label={t("chat.room.name")}
        module="chat"
        limit={TITLE_LIMIT}
        error={change.problem}
        defaultValue={room.name}
        onChangeText={setName}
      />
    </Dialog>
  );
}

function Summary({ room, people, onChoose }) {
  const t = useT();
  const { title, partner } = useRoomNames(people)(room);
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <RoomAvatar id={room.id} partner={partner} size={72} />
        <Text type="header" center>
          {title}
        </Text>
      </View>
      <RowGroup>
        {!room.isPair && (
          <Row
            title={t("chat.room.rename")}
            leading={<Tile icon="pencil-outline" />}
            onPress={() => onChoose("name")}
          />
        )}
        <Row
          title={t("chat.room.add")}
          subtitle={t(
            room.isPair ? "chat.room.addToPair" : "chat.room.addToGroup",
          )}
          leading={<Tile icon="person-add-outline" />}
          onPress={() => onChoose("add")}
        />
        <Row
          title={t("chat.room.leave")}
          color="danger"
          leading={<Tile icon="exit-outline" tone="danger" />}
          onPress={() => onChoose("leave")}
        />
      </RowGroup>
      <Section
        title={t("chat.room.members", { count: room.memberIds.length })}
      />
    </View>
  );
}

function Details({ room, refresh, navigation }) {
  const t = useT();
  const people = usePeople();
  const change = useRoomChange(room.id);
  const [open, setOpen] = useState();

  function close() {
    change.clear();
    setOpen(undefined);
  }

  async function add(ids) {
    const saved = await change.save({ add: ids });
    if (!saved) return;
    close();
    if (saved.id !== room.id && navigation.isFocused())
      navigation.popTo("Room", { id: saved.id });
  }

  async function leave() {
    if (!(await change.save({ leave: true }))) return;
    close();
    if (navigation.isFocused()) navigation.popTo("Tabs", { screen: "Chat" });
  }

  return (
    <>
      <PagedList
        list={{ loaded: true, refresh }}
        items={room.memberIds.map(people.find)}
        header={<Summary {...{ room, people }} onChoose={setOpen} />}
        renderItem={({ item: person }) => (
          <Row
            title={nameAmong(t, people, person)}
            subtitle={person.departmentName}
            leading={<Avatar person={person} />}
            trailing={
              person.active === false && (
                <Pill tone="neutral" text={t("chat.room.inactive")} />
              )
            }
          />
        )}
      />
      {open === "name" && <NameDialog {...{ room, change }} onClose={close} />}
      <MemberSheet
        visible={open === "add"}
        title={t("chat.room.add")}
        people={people}
        excludedIds={room.memberIds}
        write={change}
        actionFor={(count) => t("chat.room.addWith", { count })}
        onSave={add}
        onClose={close}
      />
      <Dialog
        danger
        visible={open === "leave"}
        icon="exit-outline"
        title={t("chat.room.leaveTitle")}
        message={t("chat.room.leaveMessage")}
        action={t("chat.room.leaveAction")}
        busy={change.busy}
        onConfirm={leave}
        onClose={close}
      >
        <Notice
          text={change.problem && t.error(change.problem, { module: "chat" })}
        />
      </Dialog>
    </>
  );
}

export function RoomDetailsScreen({ route: { params }, navigation }) {
  const t = useT();
  const record = useRoom(params.id);
  return (
    <Screen title={t("chat.room.title")}>
      <Loaded record={record}>
        {(room) => (
          <Details {...{ room, navigation }} refresh={record.refresh} />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: space.gutter,
    paddingTop: space.section,
    gap: space.section,
  },
  identity: { alignItems: "center", gap: space.small },
});
