import { useRef, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";
import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { IconButton } from "../Button";
import { LocalImage } from "./LocalImage";

const LARGEST_SCALE = 8;
const STEP = 2;

export function ZoomableImage({ uri, name, onError }) {
  const styles = useStyles();
  const t = useT();
  const zoom = useRef(null);
  const [area, setArea] = useState();
  const [ratio, setRatio] = useState();

  function zoomBy(factor) {
    const scale = zoom.current.getState().scale * factor;
    zoom.current.zoom(Math.min(LARGEST_SCALE, Math.max(1, scale)));
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <View
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) =>
          setArea({ width: layout.width, height: layout.height })
        }
      >
        <ResumableZoom ref={zoom} extendGestures maxScale={LARGEST_SCALE}>
          <LocalImage
            accessible
            uri={uri}
            label={name}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => setRatio(source.width / source.height)}
            onError={onError}
            style={area && ratio ? fitContainer(ratio, area) : area}
          />
        </ResumableZoom>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          color="onStrip"
          label={t("files.zoomOut")}
          onPress={() => zoomBy(1 / STEP)}
        />
        <IconButton
          icon="add"
          color="onStrip"
          label={t("files.zoomIn")}
          onPress={() => zoomBy(STEP)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((palette) => ({
  root: { flex: 1, backgroundColor: palette.viewer },
  area: { flex: 1, overflow: "hidden" },
  controls: {
    position: "absolute",
    right: space.gutter,
    bottom: space.gutter,
    flexDirection: "row",
    paddingHorizontal: space.tiny,
    borderRadius: radius.round,
    backgroundColor: palette.strip,
  },
}));
