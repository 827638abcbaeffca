import { useCallback, useMemo, useSyncExternalStore } from "react";
import { isGone } from "../../libs/cache";
import { listedCopy, newerOf } from "../../libs/approvals/copies";
import { FORM_DRAFTS } from "../../libs/approvals/form";
import {
  applicationListQuery,
  applicationQuery,
  applicationTypesQuery,
} from "../../libs/approvals/queries";
import { useCache, useConnection } from "../useConnection";
import { usePagedList, useRecord } from "../useServerData";

export const useApplicationTypes = () =>
  useRecord(applicationTypesQuery(useConnection()));

export const useApplicationList = (filter) =>
  usePagedList(applicationListQuery(useConnection(), filter));

export function useApplication(id) {
  const { client } = useCache();
  const record = useRecord({
    ...applicationQuery(useConnection(), id),
    enabled: Boolean(id),
  });
  const listed = useMemo(() => listedCopy(client, id), [client, id]);
  return isGone(record.error)
    ? record
    : { ...record, data: newerOf(record.data, listed) };
}

// Forms with words that the server does not have yet, each as {id, typeId}; a new one has no id.
export function useUnsavedForms() {
  const { drafts } = useConnection();
  const read = useCallback(
    () =>
      JSON.stringify(
        drafts.list(FORM_DRAFTS).map(([, { id, typeId }]) => ({ id, typeId })),
      ),
    [drafts],
  );
  const forms = useSyncExternalStore(drafts.subscribe, read);
  return useMemo(() => JSON.parse(forms), [forms]);
}
