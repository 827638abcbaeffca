import { AddLocationScreen } from "../../screens/locations/AddLocationScreen";
import { LocationsScreen } from "../../screens/locations/LocationsScreen";

export default {
  Locations: () => LocationsScreen,
  AddLocation: () => AddLocationScreen,
};
