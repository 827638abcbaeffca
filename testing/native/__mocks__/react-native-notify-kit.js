export * from "react-native-notify-kit/jest-mock";
export { default } from "react-native-notify-kit/jest-mock";
