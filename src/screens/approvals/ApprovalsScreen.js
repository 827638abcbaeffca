import { useCallback, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { ApplicationCard } from "../../components/approvals/ApplicationCard";
import { TypeRow } from "../../components/approvals/TypeRow";
import { IconButton } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { ListControls, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { SearchField } from "../../components/TextField";
import {
  useApplicationList,
  useFormTypes,
  useUnsavedForms,
} from "../../hooks/approvals/useApplications";
import { useDashboard } from "../../hooks/home/useDashboard";
import { useMe } from "../../hooks/useConnection";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import { APPLICATION_STATUSES } from "../../rules/applications";

const FILTERS = {
  toApprove: [
    { title: "filters.waiting", box: "to-approve" },
    { title: "filters.decided", box: "decided" },
  ],
  mine: [
    { title: "filters.all", box: "mine" },
    ...APPLICATION_STATUSES.map((status) => ({
      title: `statuses.${status}`,
      box: "mine",
      status,
    })),
  ],
};

function UnsavedForms({ findPerson, navigation }) {
  const { typeOf } = useFormTypes();
  const rows = useUnsavedForms()
    .map((form) => ({ form, type: typeOf(form) }))
    .filter(({ type }) => type);
  if (rows.length === 0) return null;
  return (
    <View style={styles.unsaved}>
      <RowGroup>
        {rows.map(({ form, type }) => (
          <TypeRow
            unsaved
            key={form.id ?? type.id}
            {...{ type, findPerson }}
            onPress={() => navigation.navigate("ApplicationForm", form)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

function Applications({ box, status, q, navigation }) {
  const t = useT();
  const today = useToday();
  const findPerson = usePeople().find;
  const list = useApplicationList({ box, status, q });
  const onOpen = useCallback(
    ({ id, typeId, status: state }) =>
      state === "draft"
        ? navigation.navigate("ApplicationForm", { id, typeId })
        : navigation.navigate("Application", { id }),
    [navigation],
  );
  const showsUnsaved = box === "mine" && !q && (status ?? "draft") === "draft";
  return (
    <PagedList
      cards
      floatingButton
      list={list}
      searching={Boolean(q)}
      header={
        showsUnsaved ? <UnsavedForms {...{ findPerson, navigation }} /> : null
      }
      empty={{
        icon:
          box === "mine" ? "document-text-outline" : "checkmark-done-outline",
        title: t(`approvals.empty.${box}.title`),
        message: t(`approvals.empty.${box}.message`),
      }}
      renderItem={({ item }) => (
        <ApplicationCard
          application={item}
          {...{ box, findPerson, today, onOpen }}
        />
      )}
    />
  );
}

// `route.params.show` ("toApprove" or "mine") lets another screen choose the side that opens.
export function ApprovalsScreen({ navigation, route: { params } }) {
  const t = useT();
  const { role } = useMe();
  const waiting = useDashboard().data?.approvals.total;
  const [chosen, setChosen] = useState({
    side: role === "staff" && !waiting ? "mine" : "toApprove",
    index: 0,
  });
  const [search, setSearch] = useState(null);
  const { side, index } =
    params?.show && chosen.params !== params
      ? { side: params.show, index: 0 }
      : chosen;
  const choose = (next) => setChosen({ side, index: 0, params, ...next });
  const { box, status } = FILTERS[side][index];
  const searching = search !== null;

  return (
    <Screen
      tab
      title={t("approvals.title")}
      actions={
        <IconButton
          icon={searching ? "close" : "search-outline"}
          label={t(searching ? "approvals.endSearch" : "common.search")}
          onPress={() => setSearch(searching ? null : "")}
        />
      }
      floatingButton={{
        title: t("approvals.new"),
        onPress: () => navigation.navigate("ApplicationTypes"),
      }}
    >
      <ListControls>
        <Segments
          value={side}
          onChange={(value) => choose({ side: value })}
          options={[
            {
              value: "toApprove",
              title: t("approvals.toApprove"),
              count: waiting,
            },
            { value: "mine", title: t("approvals.mine") },
          ]}
        />
        {searching && (
          <SearchField
            autoFocus
            placeholder={t("approvals.searchHint")}
            onSearch={setSearch}
          />
        )}
        <ScrollView
          key={side}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.filters}
          contentContainerStyle={styles.chips}
        >
          {FILTERS[side].map(({ title }, each) => (
            <Chip
              key={title}
              title={t(`approvals.${title}`)}
              chosen={each === index}
              onPress={() => choose({ index: each })}
            />
          ))}
        </ScrollView>
      </ListControls>
      <Applications
        key={`${side}${index}`}
        q={search || undefined}
        {...{ box, status, navigation }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -space.gutter, marginVertical: -space.tiny },
  chips: { paddingHorizontal: space.gutter, gap: space.small },
  unsaved: { paddingBottom: space.small },
});
