import { deviceIsInJapanTime } from "../helpers/japanTime";

export const spoken = (t, ...parts) =>
  parts.filter(Boolean).join(t("common.separator"));

export const withZone = (t, text, instant) =>
  deviceIsInJapanTime(instant) ? text : `${text} ${t("common.japanTime")}`;

export const nameAmong = (t, { myId }, { id, displayName }) =>
  id === myId ? t("common.people.me", { name: displayName }) : displayName;
