export { default as disk } from "@react-native-async-storage/async-storage";
