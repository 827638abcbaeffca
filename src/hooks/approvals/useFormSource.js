import { useState } from "react";
import { GONE } from "../../helpers/errors";
import { formDraftName } from "../../libs/approvals/form";
import { useConnection } from "../useConnection";
import { useApplication, useFormTypes } from "./useApplications";

// The type and draft that a form starts from, shaped like useRecord's result.
// The draft follows the server until `hold()`, so a stale copy is replaced but typing never is.
export function useFormSource({ id, typeId }) {
  const { drafts } = useConnection();
  const types = useFormTypes();
  const saved = useApplication(id);
  const [held, setHeld] = useState(() =>
    !id || drafts.get(formDraftName({ id }))
      ? { id, values: saved.data?.values }
      : null,
  );
  const draft = held ?? (saved.data?.status === "draft" ? saved.data : null);
  const type = types.typeOf({ id, typeId });
  const isGone = (types.data && !type) || (saved.data && !draft);
  return {
    data:
      type && draft
        ? { type, draft, isWithdrawn: types.isWithdrawn({ typeId }) }
        : undefined,
    error: isGone ? GONE : (types.error ?? saved.error),
    refresh: () => [types.refresh(), id && saved.refresh()],
    hold: () => setHeld(draft),
  };
}
