import { formatDay, formatMoment } from "../../helpers/format";
import { daysBetween, isRealDate, japanDate } from "../../helpers/japanTime";
import { formatNumber } from "../../helpers/numbers";
import { isBlank } from "../../rules/applicationValues";

const KEY_VALUES = 3;
const DAYS_UNTIL_OLD = 3;

export function valueText(t, { type, unit }, value, dateStyle = "full") {
  if (type === "checkbox" || typeof value === "boolean")
    return t(value ? "approvals.yes" : "approvals.no");
  if (isBlank(value)) return "";
  if (typeof value === "number") return formatNumber(value) + (unit ?? "");
  if (typeof value !== "string") return JSON.stringify(value);
  if (type === "date" && isRealDate(value))
    return formatDay(value, t.language, dateStyle);
  return type === "time" ? value.replace(/^0/, "") : value;
}

// What a row shows: the first filled fields, with amounts ahead of the rest when there is no room for all.
export function keyValues(t, { fields, values }) {
  const filled = fields.filter(
    ({ name, type }) =>
      type !== "file" && !isBlank(values[name]) && values[name] !== false,
  );
  const amount = filled.find(({ type }) => type === "number");
  return filled
    .filter(
      (field, index) =>
        field === amount ||
        index < KEY_VALUES - Number(filled.indexOf(amount) >= KEY_VALUES),
    )
    .map((field) => ({
      field,
      text: valueText(t, field, values[field.name], "compact"),
    }));
}

export const summaryOf = (t, application) =>
  keyValues(t, application)
    .map(({ field, text }) => (field.type === "checkbox" ? field.label : text))
    .join(" · ");

export function ageOf(t, { status, submittedAt, updatedAt }, today) {
  const since = submittedAt ?? updatedAt;
  const days = status === "pending" ? daysBetween(japanDate(since), today) : 0;
  return {
    old: days >= DAYS_UNTIL_OLD,
    text:
      days > 1
        ? t("approvals.daysAgo", { count: days })
        : formatMoment(since, t.language, today),
  };
}

export const stepText = (t, { currentStep, approverChain }) =>
  t("approvals.step", { step: currentStep + 1, steps: approverChain.length });
