import { useT } from "../../assets/locales";
import { formatEventTime } from "../../rules/scheduleWording";
import { Notice } from "../Notice";
import { Text } from "../Text";
import { nameList } from "./wording";

const CLASHES_SHOWN = 3;

export function Clashes({ clashes, failed, date, people }) {
  const t = useT();
  if (clashes.length === 0)
    return (
      <Notice tone="neutral" text={failed && t("schedule.clash.unchecked")} />
    );
  const lines = clashes.slice(0, CLASHES_SHOWN).map(({ event, attendeeIds }) =>
    t("schedule.clash.line", {
      names: nameList(t, attendeeIds.map(people.find)),
      title: event.title,
      time: formatEventTime(event, t.language, { shownDay: date }),
    }),
  );
  if (clashes.length > lines.length)
    lines.push(
      t("schedule.clash.more", { count: clashes.length - lines.length }),
    );
  return (
    <Notice tone="warning" icon="warning" text={t("schedule.clash.title")}>
      {lines.map((line, index) => (
        <Text key={index} type="tag" tone="warning">
          {line}
        </Text>
      ))}
    </Notice>
  );
}
