import { HOUR, japanDate } from "../../src/helpers/japanTime.js";
import { DEMO_CODE } from "../../src/rules/locations.js";
import { createContext } from "../core/operations.js";
import { CAST } from "./cast.js";

const RESET_HOUR = 3;

const sandboxDay = (service) =>
  japanDate(service.clock.now() - RESET_HOUR * HOUR);

export const sandbox = {
  name: "sandbox",
  migrations: ["CREATE TABLE sandbox (day TEXT NOT NULL)"],
};

export function resetDemo(service) {
  service.sockets.dismiss(DEMO_CODE);
  service.directory.erase(DEMO_CODE);
  const tenant = service.directory.open(DEMO_CODE);
  tenant.db.transaction(() => {
    tenant.db.insert("location", {
      code: DEMO_CODE,
      name: "デモ ひだまりケアセンター",
      isDemo: true,
      enabledPackages: ["welfare", "attendance", "inspection", "knowledge"],
    });
    for (const { demo } of service.modules)
      demo?.(createContext(service, { tenant, user: CAST.visitor }));
    tenant.db.insert("sandbox", { day: sandboxDay(service) });
  });
}

export function resetDemoIfDue(service) {
  if (
    service.directory.find(DEMO_CODE)?.db.value("SELECT day FROM sandbox") !==
    sandboxDay(service)
  )
    resetDemo(service);
}
