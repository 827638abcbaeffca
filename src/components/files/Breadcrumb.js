import { Fragment, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useT } from "../../assets/locales";
import { LARGEST_BAR_TEXT, size, space } from "../../assets/theme";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

export function Breadcrumb({ path, onOpen }) {
  const t = useT();
  const scroller = useRef(null);
  const crumbs = [{ name: t("files.topFolder") }, ...path];
  return (
    <ScrollView
      horizontal
      ref={scroller}
      role="navigation"
      aria-label={t("files.breadcrumb")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.crumbs}
      onContentSizeChange={() =>
        scroller.current?.scrollToEnd({ animated: false })
      }
    >
      {crumbs.map(({ id, name }, index) => {
        const isCurrent = index === path.length;
        return (
          <Fragment key={id ?? ""}>
            {index > 0 && (
              <Icon name="chevron-forward" size={14} color="strongBorder" />
            )}
            <Tappable
              aria-current={isCurrent ? "location" : undefined}
              onPress={() => onOpen(id)}
              style={styles.crumb}
            >
              <Text
                bold={isCurrent}
                color={isCurrent ? "text" : "accentText"}
                numberOfLines={1}
                maxFontSizeMultiplier={LARGEST_BAR_TEXT}
              >
                {name}
              </Text>
            </Tappable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  crumbs: { alignItems: "center" },
  crumb: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: 200,
    justifyContent: "center",
    paddingHorizontal: space.tiny,
  },
});
