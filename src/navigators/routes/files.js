import { FileScreen } from "../../screens/files/FileScreen";

export default { File: () => FileScreen };
