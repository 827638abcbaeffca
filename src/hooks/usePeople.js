import { useMemo } from "react";
import { useT } from "../assets/locales";
import { peopleQuery } from "../libs/home/queries";
import { useConnection, useMe } from "./useConnection";
import { useRecord } from "./useServerData";

// Shaped like a paged list, with `find(id)`, which always gives someone to show.
export function usePeople() {
  const t = useT();
  const me = useMe();
  const { data, error, refresh } = useRecord(peopleQuery(useConnection()));
  const find = useMemo(() => {
    const byId = new Map(
      [me, ...(data ?? [])].map((person) => [person.id, person]),
    );
    return (id) =>
      byId.get(id) ?? {
        id,
        displayName: data ? t("common.people.unknown") : "…",
      };
  }, [data, me, t]);
  return useMemo(
    () => ({
      items: data ?? [],
      loaded: data !== undefined,
      error,
      refresh,
      myId: me.id,
      find,
    }),
    [data, error, refresh, me.id, find],
  );
}
