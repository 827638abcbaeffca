import { writeFileSync } from "node:fs";
import { collectLicences, LICENCE_FILE } from "./licenceList.js";

writeFileSync(LICENCE_FILE, `${JSON.stringify(collectLicences(), null, 2)}\n`);
