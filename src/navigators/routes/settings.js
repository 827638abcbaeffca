import { LicenceScreen } from "../../screens/settings/LicenceScreen";
import { LicencesScreen } from "../../screens/settings/LicencesScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";

export default {
  Settings: () => SettingsScreen,
  Licences: () => LicencesScreen,
  Licence: () => LicenceScreen,
};
