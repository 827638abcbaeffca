import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 30_000 });

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
}));

// Nothing is laid out under Jest, so lists are told their sizes and sheets show their content at once.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// iOS reports a modal's dismissal, which the stock mock never does.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { createElement, useEffect, useEffectEvent, useRef } = require("react");
  function Modal({ visible, onDismiss, children, ...props }) {
    const wasVisible = useRef(false);
    const dismissed = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (wasVisible.current && !visible) dismissed();
      wasVisible.current = visible;
    }, [visible]);
    return visible ? createElement("Modal", props, children) : null;
  }
  return { __esModule: true, default: Modal };
});
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
