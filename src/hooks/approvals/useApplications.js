import { useCallback, useMemo, useSyncExternalStore } from "react";
import { isGone } from "../../helpers/errors";
import { newerOf } from "../../helpers/order";
import { listedCopy } from "../../libs/approvals/copies";
import { FORM_DRAFTS, formDraftName } from "../../libs/approvals/form";
import {
  applicationListQuery,
  applicationQuery,
  applicationTypesQuery,
} from "../../libs/approvals/queries";
import { useWaitingTrays } from "../files/useWaitingTrays";
import { useCache, useConnection } from "../useConnection";
import { usePagedList, useRecord } from "../useServerData";

export const useApplicationTypes = () =>
  useRecord(applicationTypesQuery(useConnection()));

// typeOf(form) is the type on offer, or else the one kept with what was typed.
export function useFormTypes() {
  const { drafts } = useConnection();
  const types = useApplicationTypes();
  const offered = ({ typeId }) => types.data?.find(({ id }) => id === typeId);
  return {
    ...types,
    typeOf: (form) => offered(form) ?? drafts.get(formDraftName(form))?.type,
    isWithdrawn: (form) => Boolean(types.data) && !offered(form),
  };
}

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

// Forms with words or files that the server does not have yet, each as {id, typeId}; a new one has no id.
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
  const trays = useWaitingTrays(formDraftName({ typeId: "" }));
  return useMemo(() => {
    const withFiles = trays.map((tray) => ({ typeId: tray.split(":")[0] }));
    const byName = new Map(
      [...JSON.parse(forms), ...withFiles].map((form) => [
        formDraftName(form),
        form,
      ]),
    );
    return [...byName.values()];
  }, [forms, trays]);
}
