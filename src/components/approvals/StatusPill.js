import { useT } from "../../assets/locales";
import { Pill } from "../Pill";

const TONES = {
  draft: "blue",
  pending: "warning",
  approved: "success",
  rejected: "danger",
  withdrawn: "neutral",
};

export function StatusPill({ status }) {
  const t = useT();
  return <Pill tone={TONES[status]} text={t(`approvals.statuses.${status}`)} />;
}
