import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useT } from "../assets/locales";
import { space } from "../assets/theme";
import { needsTelling } from "../helpers/errors";
import { Button } from "./Button";
import { Calm } from "./Calm";
import { Notice } from "./Notice";
import { Refresher } from "./Refresher";
import { useBottomInset } from "./Screen";
import { EmptyState, FailedState, Skeleton } from "./States";

const ROOM_FOR_BUTTON = 80;
const FROM_THE_TOP = { disabled: true };
// FlashList otherwise lays a screen out two rows at a time.
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 12 };
const DRAW_DISTANCE = 250;
const keyOf = ({ id }) => id;
const CardGap = () => <View style={styles.gap} />;

function Placeholder({ list, empty, searching }) {
  const t = useT();
  if (!list.loaded)
    return list.error ? (
      <FailedState error={list.error} onRetry={list.refresh} />
    ) : (
      <Skeleton />
    );
  return searching ? (
    <EmptyState
      icon="search-outline"
      title={t("common.noMatches.title")}
      message={t("common.noMatches.message")}
    />
  ) : (
    <EmptyState {...empty} />
  );
}

// A failure behind cached rows.
export function StaleNotice({ error, onRetry }) {
  const t = useT();
  if (!needsTelling(error)) return null;
  return (
    <Notice tone="warning" text={t.error(error.code)}>
      <Button
        kind="secondary"
        title={t("common.retry")}
        onPress={() => onRetry()}
      />
    </Notice>
  );
}

// `list` is what usePagedList returns; `items` may replace its rows. With `cards`, rows are spaced inside the gutter.
export function PagedList({
  list,
  items = list.items,
  empty,
  searching,
  cards,
  floatingButton,
  header,
  ...props
}) {
  const bottom =
    useBottomInset() + (floatingButton ? ROOM_FOR_BUTTON : space.gutter);
  return (
    <View style={styles.list}>
      {list.loaded && needsTelling(list.error) && (
        <View style={styles.notice}>
          <StaleNotice error={list.error} onRetry={list.refresh} />
        </View>
      )}
      <Calm>
        <FlashList
          data={items}
          keyExtractor={keyOf}
          overrideProps={A_SCREEN_AT_ONCE}
          drawDistance={DRAW_DISTANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={FROM_THE_TOP}
          onEndReached={list.loadMore}
          onEndReachedThreshold={2}
          refreshControl={<Refresher onRefresh={list.refresh} />}
          ItemSeparatorComponent={cards ? CardGap : undefined}
          ListHeaderComponent={header}
          ListEmptyComponent={<Placeholder {...{ list, empty, searching }} />}
          ListFooterComponent={list.loadingMore ? <Skeleton rows={1} /> : null}
          contentContainerStyle={{
            paddingBottom: bottom,
            ...(cards && {
              paddingHorizontal: space.gutter,
              paddingTop: space.tiny,
            }),
          }}
          {...props}
        />
      </Calm>
    </View>
  );
}

// Search, segments and chips that stay put above a list.
export const ListControls = ({ children }) => (
  <View style={styles.controls}>{children}</View>
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  gap: { height: space.small },
  notice: { paddingHorizontal: space.gutter, paddingVertical: space.small },
  controls: {
    paddingHorizontal: space.gutter,
    paddingTop: space.medium,
    paddingBottom: space.small,
    gap: space.small,
  },
});
