import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { ListControls, PagedList } from "../../components/PagedList";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { EmptyState } from "../../components/States";
import { Text } from "../../components/Text";
import { SearchField } from "../../components/TextField";
import { Avatar } from "../../components/Tile";
import { formatMoment } from "../../helpers/format";
import {
  useExcerpt,
  useMessageSearch,
} from "../../hooks/chat/useMessageSearch";
import { useRoom } from "../../hooks/chat/useRooms";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import { useMessageRows } from "./useMessageRows";

const keyOf = ({ key }) => key;

function Hits({ id, query, onChoose }) {
  const t = useT();
  const today = useToday();
  const { find } = usePeople();
  const hits = useMessageSearch(id, query);
  return (
    <PagedList
      searching
      list={hits}
      extraData={find}
      renderItem={({ item }) => (
        <Row
          title={item.snippet}
          lines={3}
          leading={<Avatar person={find(item.senderId)} />}
          onPress={() => onChoose(item)}
        >
          <Text type="meta" color="secondary">
            {`${find(item.senderId).displayName}  ${formatMoment(item.createdAt, t.language, today)}`}
          </Text>
        </Row>
      )}
    />
  );
}

function Excerpt({ hit, query }) {
  const excerpt = useExcerpt(hit, query);
  const { renderRow, sheet } = useMessageRows(useRoom(hit.roomId), hit.id);
  return (
    <>
      <PagedList
        searching
        list={excerpt}
        keyExtractor={keyOf}
        renderItem={renderRow}
      />
      {sheet}
    </>
  );
}

export function RoomSearchScreen({ route: { params } }) {
  const t = useT();
  const [query, setQuery] = useState("");
  const [hit, setHit] = useState();
  usePreventRemove(Boolean(hit), () => setHit(undefined));
  return (
    <Screen plain={!hit} title={t("chat.search.title")}>
      <View style={hit ? styles.hidden : styles.results}>
        <ListControls>
          <SearchField autoFocus onSearch={setQuery} />
        </ListControls>
        {query ? (
          <Hits
            id={params.id}
            query={query}
            onChoose={(message) => {
              Keyboard.dismiss();
              setHit(message);
            }}
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t("chat.search.prompt")}
            message={t("chat.search.hint")}
          />
        )}
      </View>
      {hit && <Excerpt {...{ hit, query }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  hidden: { display: "none" },
});
