import { RoomDetailsScreen } from "../../screens/chat/RoomDetailsScreen";
import { RoomScreen } from "../../screens/chat/RoomScreen";
import { RoomSearchScreen } from "../../screens/chat/RoomSearchScreen";

export default {
  Room: () => RoomScreen,
  RoomDetails: () => RoomDetailsScreen,
  RoomSearch: () => RoomSearchScreen,
};
