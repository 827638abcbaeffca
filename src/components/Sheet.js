import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, useContext } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "../assets/locales";
import { LARGEST_BAR_TEXT, radius, space, themed } from "../assets/theme";
import { IconButton } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const TALL = ["92%"];
const MOTION = { duration: 180 };
const HeadingContext = createContext(null);

// Sized to its content, or `tall` for content that scrolls by itself, such as a searchable list.
export function Sheet({ visible, title, onClose, onGone, ...panel }) {
  return (
    <Overlay {...{ visible, onClose, onGone }} label={title}>
      <HeadingContext value={{ title, onClose }}>
        <Panel {...panel} onClose={onClose} />
      </HeadingContext>
    </Overlay>
  );
}

function Panel({ tall, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = { paddingBottom: insets.bottom + space.medium };
  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        enableContentPanningGesture={!tall}
        snapPoints={tall ? TALL : undefined}
        topInset={insets.top}
        animationConfigs={MOTION}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        {tall ? (
          <View style={[styles.tall, bottom]}>{children}</View>
        ) : (
          <BottomSheetScrollView contentContainerStyle={bottom}>
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Handle() {
  const styles = useStyles();
  const t = useT();
  const { title, onClose } = useContext(HeadingContext);
  return (
    <View>
      <View style={styles.grip} />
      <View style={styles.heading}>
        <Text
          type="header"
          role="heading"
          aria-level={2}
          numberOfLines={2}
          maxFontSizeMultiplier={LARGEST_BAR_TEXT}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          color="secondary"
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = themed((palette) => ({
  root: { flex: 1, pointerEvents: "box-none" },
  background: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: palette.card,
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.gutter,
    paddingRight: space.small,
    paddingVertical: space.tiny,
  },
  grip: {
    alignSelf: "center",
    marginTop: space.small,
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
  title: { flex: 1 },
  tall: { flex: 1 },
}));
