import { PackageScreen } from "../../screens/packages/PackageScreen";
import { PackagesScreen } from "../../screens/packages/PackagesScreen";

export default { Packages: () => PackagesScreen, Package: () => PackageScreen };
