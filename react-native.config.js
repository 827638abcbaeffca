import { findFirebaseFiles } from "./scripts/firebaseFiles.cjs";

const UNLINKED = { platforms: { android: null, ios: null } };

export default {
  dependencies: findFirebaseFiles(import.meta.dirname)
    ? {}
    : {
        "@react-native-firebase/app": UNLINKED,
        "@react-native-firebase/crashlytics": UNLINKED,
      },
};
