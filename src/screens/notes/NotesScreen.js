import { useCallback, useState } from "react";
import { useT } from "../../assets/locales";
import { NoteCard } from "../../components/notes/NoteCard";
import { Notice } from "../../components/Notice";
import { ListControls, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/TextField";
import { useNoteList } from "../../hooks/notes/useNoteList";
import { useToday } from "../../hooks/useNow";

export function NotesScreen({ navigation }) {
  const t = useT();
  const today = useToday();
  const [q, setQ] = useState("");
  const list = useNoteList(q);
  const open = useCallback(
    (id) => navigation.navigate("Note", { id }),
    [navigation],
  );
  return (
    <Screen
      title={t("notes.title")}
      floatingButton={{ title: t("notes.new"), onPress: () => open() }}
    >
      <ListControls>
        <SearchField placeholder={t("notes.search")} onSearch={setQ} />
        {list.isPartial && (
          <Notice tone="neutral" text={t("notes.partlySearched")} />
        )}
      </ListControls>
      <PagedList
        cards
        floatingButton
        list={list}
        searching={Boolean(q)}
        empty={{
          icon: "create-outline",
          title: t("notes.empty.title"),
          message: t("notes.empty.message"),
        }}
        renderItem={({ item }) => (
          <NoteCard note={item} today={today} onOpen={open} />
        )}
      />
    </Screen>
  );
}
