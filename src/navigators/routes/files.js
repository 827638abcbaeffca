import { FileScreen } from "../../screens/files/FileScreen";
import { FilesScreen } from "../../screens/files/FilesScreen";

export default { Files: () => FilesScreen, File: () => FileScreen };
