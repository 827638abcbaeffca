import { useNavigation } from "@react-navigation/native";
import { createContext, useContext } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "../assets/locales";
import { size, space, themed } from "../assets/theme";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from "../platform/keyboard";
import { FloatingButton } from "./Button";
import { Header } from "./Header";
import { Refresher } from "./Refresher";
import { ActionStrip, OfflineStrip } from "./Strips";

// What every signed-in screen shows around its content: the location, and the state of its connection.
export const FrameContext = createContext({});

const CLEAR_OF_FOOTER = size.control + 3 * space.medium;

const BottomInsetContext = createContext(0);

export const useBottomInset = () => useContext(BottomInsetContext);

function Frame({ title, tab, actions, onBack }) {
  const t = useT();
  const navigation = useNavigation();
  const { location, othersWaiting, offline, onLeaveDemo, onDiscardStuck } =
    useContext(FrameContext);
  return (
    <>
      <Header
        {...{ title, location, othersWaiting, actions }}
        onSwitch={tab ? () => navigation.navigate("Locations") : undefined}
        onBack={tab ? undefined : (onBack ?? navigation.goBack)}
      />
      {offline && <OfflineStrip {...offline} />}
      {onDiscardStuck && (
        <ActionStrip
          text={t("common.stuck")}
          action={t("common.discard")}
          onPress={onDiscardStuck}
        />
      )}
      {tab && location.isDemo && (
        <ActionStrip
          text={t("locations.demo.banner")}
          action={t("locations.demo.leave")}
          onPress={onLeaveDemo}
        />
      )}
    </>
  );
}

// `footer` stays above the keyboard and the home bar. `plain` gives the card's ground, for full-width rows.
export function Screen({ plain, footer, floatingButton, children, ...frame }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = frame.tab ? 0 : insets.bottom;
  const Body = frame.tab ? View : KeyboardAvoidingView;
  return (
    <Body
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, plain && styles.plain]}
    >
      <Frame {...frame} />
      <View style={styles.column}>
        <BottomInsetContext value={footer ? 0 : bottom}>
          {children}
        </BottomInsetContext>
        {floatingButton && (
          <FloatingButton {...floatingButton} bottomInset={bottom} />
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + space.medium }]}>
          <View style={styles.footerColumn}>{footer}</View>
        </View>
      )}
    </Body>
  );
}

export function ScrollBody({
  Scroller = ScrollView,
  onRefresh,
  flush,
  children,
  ...props
}) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.large;
  return (
    <Scroller
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <Refresher onRefresh={onRefresh} />}
      contentContainerStyle={[!flush && styles.padded, { paddingBottom }]}
      {...props}
    >
      {children}
    </Scroller>
  );
}

// iOS does not bring a focused field back into a view that the keyboard has shortened.
export const FormBody = (props) => (
  <ScrollBody
    Scroller={KeyboardAwareScrollView}
    bottomOffset={CLEAR_OF_FOOTER}
    {...props}
  />
);

const column = { width: "100%", maxWidth: size.column, alignSelf: "center" };

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  plain: { backgroundColor: palette.card },
  column: { ...column, flex: 1 },
  padded: { padding: space.gutter, gap: space.section },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.medium,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  footerColumn: { ...column, gap: space.small },
}));
