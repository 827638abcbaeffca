import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Chip } from "../../components/Chip";
import { AttachmentTray } from "../../components/files/AttachmentTray";
import { Breadcrumb } from "../../components/files/Breadcrumb";
import { MoveSheet } from "../../components/files/MoveSheet";
import { NameDialog } from "../../components/files/NameDialog";
import { NewFolderButton } from "../../components/files/NewFolderButton";
import { Notice } from "../../components/Notice";
import { ListControls, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { SearchField } from "../../components/TextField";
import {
  actionsFor,
  useEntryActions,
  useMoving,
  useNaming,
} from "../../hooks/files/useEntryActions";
import { useFileDetail } from "../../hooks/files/useFileDetail";
import { useFolderView } from "../../hooks/files/useFolderView";
import { useSharing } from "../../hooks/files/useSharing";
import { useBackButton } from "../../hooks/useBackButton";
import { useMe } from "../../hooks/useConnection";
import { useAsk } from "../../hooks/useFeedback";
import { FILE_SORTS, pathTo } from "../../rules/files";
import { FileEntry, FolderEntry } from "./Entry";

const kindOf = ({ isFolder }) => (isFolder ? "folder" : "file");

function SortChip({ sort, onChange }) {
  const t = useT();
  const ask = useAsk();
  const title = t(`files.sorts.${sort}`);
  const options = FILE_SORTS.map((value) => ({
    value,
    title: t(`files.sorts.${value}`),
  }));
  return (
    <Chip
      icon="swap-vertical"
      title={title}
      label={t("files.sortedBy", { order: title })}
      onPress={async () =>
        onChange(
          (await ask({ title: t("files.sort"), value: sort, options })) ?? sort,
        )
      }
    />
  );
}

function Entries({ view: { list, folders }, searching, onOpen, onActions }) {
  const t = useT();
  const me = useMe();
  const detailOf = useFileDetail();
  // Rows are memoised, so they are handed one function that never changes.
  const latest = useRef(onActions);
  useEffect(() => void (latest.current = onActions));
  const offer = useCallback((...details) => latest.current(...details), []);

  const placeOf = (folderId) =>
    searching
      ? pathTo(folders, folderId)
          .map(({ name }) => name)
          .join(" › ") || t("files.topFolder")
      : undefined;

  const renderItem = ({ item }) =>
    item.isFolder ? (
      <FolderEntry
        folder={item}
        place={placeOf(item.parentId)}
        onOpen={onOpen}
        onActions={actionsFor(item, me).length > 0 ? offer : undefined}
      />
    ) : (
      <FileEntry
        file={item}
        detail={detailOf(item)}
        place={placeOf(item.folderId)}
        onActions={offer}
      />
    );

  return (
    <PagedList
      cards
      floatingButton
      {...{ list, searching, renderItem }}
      getItemType={kindOf}
      empty={{
        icon: "folder-open-outline",
        title: t("files.empty.title"),
        message: t("files.empty.message"),
      }}
    />
  );
}

export function FilesScreen() {
  const t = useT();
  const [place, setPlace] = useState({ visits: 0 });
  const [sort, setSort] = useState("name");
  const view = useFolderView({ ...place, sort });
  const { folderId, path } = view;
  const searching = Boolean(place.q);
  const sharing = useSharing(folderId);
  const naming = useNaming();
  const moving = useMoving();
  const offer = useEntryActions(searching);

  const search = useCallback((q) => setPlace((now) => ({ ...now, q })), []);
  const openFolder = useCallback(
    (id) => setPlace(({ visits }) => ({ folderId: id, visits: visits + 1 })),
    [],
  );
  const goUp = () => openFolder(searching ? folderId : path.at(-2)?.id);
  const isBelowTop = searching || path.length > 0;
  useBackButton(goUp, useIsFocused() && isBelowTop);

  return (
    <Screen
      title={t("files.title")}
      onBack={isBelowTop ? goUp : undefined}
      actions={
        !searching && (
          <NewFolderButton
            label={t("files.newFolder")}
            onPress={() => naming.show({ isFolder: true, parentId: folderId })}
          />
        )
      }
      floatingButton={
        !searching && {
          icon: "cloud-upload-outline",
          title: t("files.upload"),
          onPress: sharing.choose,
        }
      }
    >
      <ListControls>
        <SearchField
          key={place.visits}
          placeholder={t("files.searchHint")}
          onSearch={search}
        />
        <View style={styles.place}>
          {searching ? (
            <Text bold style={styles.results}>
              {t("files.results")}
            </Text>
          ) : (
            <Breadcrumb path={path} onOpen={openFolder} />
          )}
          <SortChip sort={sort} onChange={setSort} />
        </View>
        <AttachmentTray attachments={sharing} />
        {view.isPartial && <Notice tone="neutral" text={t("files.partial")} />}
      </ListControls>
      <Entries
        key={[folderId, place.q, sort].join()}
        {...{ view, searching }}
        onOpen={openFolder}
        onActions={(entry, handlers) =>
          offer(entry, {
            ...handlers,
            rename: naming.show,
            move: moving.show,
            showFolder: (file) => openFolder(file.folderId),
          })
        }
      />
      {naming.entry && <NameDialog {...naming} />}
      {moving.file && <MoveSheet {...moving} folders={view.folders} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    marginVertical: -space.tiny,
  },
  results: { flex: 1, paddingHorizontal: space.tiny },
});
