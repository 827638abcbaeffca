import {
  listApplications,
  listApplicationTypes,
  readApplication,
} from "../../api/applications.js";
import { pagedQuery } from "../pages.js";

export const LISTS = ["application", "list"];
export const TO_APPROVE = { box: "to-approve" };

export const applicationKey = (id) => ["application", "one", id];

export const applicationTypesQuery = ({ request }) => ({
  queryKey: ["application", "types"],
  queryFn: () => listApplicationTypes(request),
});

export const applicationListQuery = ({ request }, filter) =>
  pagedQuery([...LISTS, filter], (cursor) =>
    listApplications(request, { ...filter, cursor }),
  );

export const applicationQuery = ({ request }, id) => ({
  queryKey: applicationKey(id),
  queryFn: () => readApplication(request, id),
});
