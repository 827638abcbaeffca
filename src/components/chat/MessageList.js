import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { FlatList, Platform, View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, size, space, themed } from "../../assets/theme";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Skeleton } from "../States";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

const NEAR_LATEST = 80;
const SEEK_INTERVAL = 80;
const ROWS_ON_A_SCREEN = 12;
const HOLD_PLACE = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_LATEST,
};
const keyOf = ({ key }) => key;

function Jump({ icon, title, onPress, style }) {
  const styles = useStyles();
  return (
    <Tappable label={title} onPress={onPress} style={[styles.jump, style]}>
      <Icon name={icon} size={18} color="accentText" />
      <Text type="label" color="accentText">
        {title}
      </Text>
    </Tappable>
  );
}

function OlderEnd({ error, onRetry }) {
  const styles = useStyles();
  const t = useT();
  if (!error) return <Skeleton rows={1} />;
  return (
    <View style={styles.olderEnd}>
      <Text type="meta" color="secondary" center>
        {t.error(error.code, { module: "chat" })}
      </Text>
      <Button kind="link" title={t("common.retry")} onPress={() => onRetry()} />
    </View>
  );
}

// Rows have no known height, so reaching one that is not laid out takes a few steps.
// When older pages cannot be had, it goes to the oldest row, above which the failure is explained.
function useUnreadSeek(list, { rows, unreadLine, loadOlder, olderError }) {
  const [progress, setProgress] = useState({});
  const onScreen = useRef([]);
  const stage =
    unreadLine && progress.line === unreadLine ? progress.stage : undefined;
  const moveTo = (next) => setProgress({ line: unreadLine, stage: next });

  const step = useEffectEvent(() => {
    const shows = (row) => onScreen.current.some(({ key }) => key === row?.key);
    const index = rows.findIndex(({ startsUnread }) => startsUnread);
    const scrollTo = (target, viewPosition) =>
      list.current.scrollToIndex({
        index: target,
        viewPosition,
        animated: false,
      });
    if (onScreen.current.length === 0 && !stage) return;
    if (shows(rows[index])) moveTo("seen");
    else if (!stage) moveTo("hidden");
    else if (index >= 0) scrollTo(index, 0.9);
    else if (!olderError) loadOlder();
    else {
      scrollTo(rows.length - 1, 0.5);
      if (shows(rows.at(-1))) moveTo("hidden");
    }
  });

  const looking = Boolean(unreadLine) && (!stage || stage === "sought");
  useEffect(() => {
    if (!looking) return undefined;
    const timer = setInterval(step, SEEK_INTERVAL);
    return () => clearInterval(timer);
  }, [looking]);

  return {
    hidden: stage === "hidden",
    seek: () => moveTo("sought"),
    giveUp: () => stage === "sought" && moveTo("hidden"),
    noteVisible: useCallback(({ viewableItems }) => {
      onScreen.current = viewableItems;
      if (viewableItems.some(({ item }) => item.startsUnread))
        setProgress((now) =>
          now.stage === "hidden" ? { ...now, stage: "seen" } : now,
        );
    }, []),
  };
}

// Inverted, so that an older page extends the far end and moves nothing. `conversation` is what useConversation returns.
export function MessageList({
  ref,
  conversation,
  renderRow,
  unsent,
  atLatest,
  onAtLatest,
  newCount,
}) {
  const styles = useStyles();
  const t = useT();
  const list = useRef(null);
  const { rows, hasOlder, loadOlder, olderError, error, refresh } =
    conversation;
  const unread = useUnreadSeek(list, conversation);

  function showLatest() {
    unread.giveUp();
    list.current.scrollToOffset({ offset: 0, animated: false });
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  return (
    <View style={styles.list}>
      <FlatList
        inverted
        ref={list}
        testID="messages"
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={ROWS_ON_A_SCREEN}
        windowSize={5}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
        maintainVisibleContentPosition={HOLD_PLACE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          onAtLatest(nativeEvent.contentOffset.y < NEAR_LATEST)
        }
        onScrollBeginDrag={unread.giveUp}
        onViewableItemsChanged={unread.noteVisible}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          })
        }
        onEndReached={loadOlder}
        onEndReachedThreshold={2}
        ListHeaderComponent={unsent}
        ListFooterComponent={
          hasOlder ? (
            <OlderEnd
              error={olderError ?? error}
              onRetry={() => refresh().then(loadOlder)}
            />
          ) : null
        }
        style={styles.flow}
        contentContainerStyle={styles.content}
      />
      {unread.hidden && (
        <Jump
          icon="arrow-up"
          title={t("chat.toFirstUnread")}
          onPress={unread.seek}
          style={styles.up}
        />
      )}
      {!atLatest && (
        <Jump
          icon="arrow-down"
          title={
            newCount > 0
              ? t("chat.newCount", { count: newCount })
              : t("chat.toLatest")
          }
          onPress={showLatest}
          style={styles.down}
        />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  list: { flex: 1 },
  // A browser measures every child of a flex column again whenever one is added.
  flow: Platform.select({
    web: { display: "block", contain: "strict" },
    default: {},
  }),
  content: {
    paddingTop: space.medium,
    ...Platform.select({ web: { display: "block" } }),
  },
  olderEnd: { alignItems: "center", padding: space.gutter },
  jump: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  up: { top: space.medium, alignSelf: "center" },
  down: { bottom: space.medium, alignSelf: "center" },
}));
