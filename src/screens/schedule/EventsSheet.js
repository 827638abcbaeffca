import { useState } from "react";
import { useT } from "../../assets/locales";
import { EventRow } from "../../components/schedule/EventRow";
import { eventTone } from "../../components/schedule/wording";
import { Sheet } from "../../components/Sheet";
import { formatDay } from "../../helpers/format";

// Lists a bundle of events, and answers with the chosen one, or nothing, once it has left the screen.
export function EventsSheet({ events, date, me, onAnswer }) {
  const t = useT();
  const [answer, setAnswer] = useState(null);
  return (
    <Sheet
      visible={!answer}
      title={formatDay(date, t.language, "heading")}
      onClose={() => setAnswer({})}
      onGone={() => onAnswer(answer?.event)}
    >
      {events.map((event) => (
        <EventRow
          key={event.id}
          {...{ event, date }}
          tone={eventTone(event, me)}
          onOpen={() => setAnswer({ event })}
        />
      ))}
    </Sheet>
  );
}
