import { dashboardQuery } from "../../libs/home/queries";
import { useConnection } from "../useConnection";
import { useRecord } from "../useServerData";

export const useDashboard = () => useRecord(dashboardQuery(useConnection()));
