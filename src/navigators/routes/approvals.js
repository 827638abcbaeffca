import { ApplicationFormScreen } from "../../screens/approvals/ApplicationFormScreen";
import { ApplicationScreen } from "../../screens/approvals/ApplicationScreen";
import { ApplicationTypesScreen } from "../../screens/approvals/ApplicationTypesScreen";

export default {
  Application: () => ApplicationScreen,
  ApplicationTypes: () => ApplicationTypesScreen,
  ApplicationForm: () => ApplicationFormScreen,
};
