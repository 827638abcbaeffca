import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useT } from "../assets/locales";
import { space } from "../assets/theme";
import { searchMatcher } from "../helpers/search";
import { Button } from "./Button";
import { Chip } from "./Chip";
import { Icon } from "./Icon";
import { ListControls, PagedList } from "./PagedList";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { SearchField } from "./TextField";
import { Avatar } from "./Tile";
import { nameAmong } from "./wording";

// `people` is what usePeople returns. `onChoose` gets a list of ids: one, or with `multiple` any number.
export function PeopleSheet({ visible, title, onClose, ...picker }) {
  return (
    <Sheet tall {...{ visible, title, onClose }}>
      <PeoplePicker {...picker} />
    </Sheet>
  );
}

function PeoplePicker({
  people,
  chosenIds = [],
  excludedIds = [],
  multiple,
  onChoose,
  renderFooter,
}) {
  const t = useT();
  const [query, setQuery] = useState("");
  const [chosen, setChosen] = useState(chosenIds);
  const matches = searchMatcher(query);
  const shown = people.items.filter(
    (each) =>
      each.active &&
      !excludedIds.includes(each.id) &&
      matches(each.displayName, each.departmentName),
  );
  const toggle = (id) =>
    setChosen((ids) =>
      ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id],
    );

  function renderItem({ item: person }) {
    const isChosen = chosen.includes(person.id);
    return (
      <Row
        role={multiple ? "checkbox" : "radio"}
        aria-checked={isChosen}
        title={nameAmong(t, people, person)}
        subtitle={person.departmentName ?? t("common.people.noDepartment")}
        leading={<Avatar person={person} />}
        trailing={
          (isChosen || multiple) && (
            <Icon
              name={isChosen ? "checkmark-circle" : "ellipse-outline"}
              color={isChosen ? "accent" : "strongBorder"}
            />
          )
        }
        onPress={() => (multiple ? toggle(person.id) : onChoose([person.id]))}
      />
    );
  }

  return (
    <>
      <ListControls>
        <SearchField onSearch={setQuery} />
        {multiple && chosen.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chosen}
          >
            {chosen.map(people.find).map(({ id, displayName }) => (
              <Chip
                key={id}
                chosen
                icon="close"
                title={displayName}
                label={t("common.people.remove", { name: displayName })}
                onPress={() => toggle(id)}
              />
            ))}
          </ScrollView>
        )}
      </ListControls>
      <PagedList
        searching
        list={people}
        items={shown}
        extraData={chosen}
        renderItem={renderItem}
      />
      {multiple && (
        <View style={styles.footer}>
          {renderFooter ? (
            renderFooter(chosen)
          ) : (
            <Button
              inBar
              title={t("common.people.doneWith", { count: chosen.length })}
              onPress={() => onChoose(chosen)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chosen: { gap: space.small },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.small,
    gap: space.small,
  },
});
