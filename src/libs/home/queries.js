import { readDashboard } from "../../api/dashboard.js";
import { listPeople } from "../../api/people.js";

export const HOME = ["dashboard"];

export const dashboardQuery = ({ request }) => ({
  queryKey: HOME,
  queryFn: () => readDashboard(request),
});

export const peopleQuery = ({ request }) => ({
  queryKey: ["user", "people"],
  queryFn: () => listPeople(request),
});
