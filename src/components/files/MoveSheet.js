import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { folderTree } from "../../rules/files";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Sheet } from "../Sheet";
import { Tile } from "../Tile";

const DEEPEST_INDENT = 5;

export function MoveSheet({ file, folders, onChoose, onClose }) {
  const t = useT();
  const top = { id: null, name: t("files.topFolder"), depth: -1 };

  function renderItem({ item: { id, name, depth } }) {
    const isCurrent = id === file.folderId;
    const indent = Math.min(depth + 1, DEEPEST_INDENT) * space.section;
    return (
      <Row
        role="radio"
        aria-checked={isCurrent}
        selected={isCurrent}
        title={name}
        leading={
          <View style={{ marginLeft: indent }}>
            <Tile size={32} tone="warning" icon={id ? "folder" : "home"} />
          </View>
        }
        trailing={isCurrent && <Icon name="checkmark" color="accentText" />}
        onPress={() => onChoose(id, name)}
      />
    );
  }

  return (
    <Sheet tall visible title={t("files.moveTo")} onClose={onClose}>
      <FlashList
        data={[top, ...folderTree(folders)]}
        keyExtractor={({ id }) => id ?? ""}
        renderItem={renderItem}
      />
    </Sheet>
  );
}
