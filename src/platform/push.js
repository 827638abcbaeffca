import { Platform } from "react-native";
import uuid from "react-native-uuid";
import { disk } from "./disk";
import { createLocalGateway } from "./pushGateway";
import { tray } from "./pushTray";

export const push = createLocalGateway({
  platform: Platform.OS,
  tray,
  disk,
  newId: () => uuid.v4(),
});
