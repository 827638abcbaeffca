import { useT } from "../../assets/locales";
import { formatEventTime } from "../../rules/scheduleWording";
import { Row } from "../Row";
import { Tile } from "../Tile";

// `date` is the day that the list is about: an event within it shows only its hours.
export function EventRow({ event, date, tone = "soft", trailing, onOpen }) {
  const t = useT();
  return (
    <Row
      chevron
      title={event.title}
      subtitle={[
        formatEventTime(event, t.language, { shownDay: date }),
        event.place,
      ]
        .filter(Boolean)
        .join(" · ")}
      leading={
        <Tile
          tone={tone}
          icon={event.allDay ? "sunny-outline" : "time-outline"}
        />
      }
      trailing={trailing}
      onPress={() => onOpen(event)}
    />
  );
}
