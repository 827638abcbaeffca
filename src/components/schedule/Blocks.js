import { View } from "react-native";
import { useT } from "../../assets/locales";
import { space, themed, usePalette } from "../../assets/theme";
import { formatDay } from "../../helpers/format";
import { formatClock, formatEventTime } from "../../rules/scheduleWording";
import { Tappable } from "../Tappable";
import { TIGHT_LINE } from "./gridMetrics";
import { GridText } from "./GridText";
import { eventTone, spoken } from "./wording";

const TITLE_LINE = 20;
const PADDING = 5;
const TITLES_SPOKEN = 3;
const NARROW = 100;

const frameOf = ({ top, bottom, left, right }, { heightOf }, origin = 0) => ({
  position: "absolute",
  top: heightOf(top - origin),
  height: heightOf(bottom - top),
  left: `${left * 100}%`,
  width: `${(right - left) * 100}%`,
});

function linesIn({ top, bottom }, { heightOf, textScale }, line, reserved = 0) {
  const room = (heightOf(bottom - top) - PADDING) / textScale - reserved;
  return Math.max(1, Math.floor(room / line));
}

const widthOf = ({ left, right }, { column }) => (right - left) * column;

export function EventBlock({ block, date, me, metrics, onOpen }) {
  const styles = useStyles();
  const { tones } = usePalette();
  const t = useT();
  const { event } = block;
  const tone = eventTone(event, me);
  const time = formatEventTime(event, t.language, { shownDay: date });
  const narrow = widthOf(block, metrics) < NARROW;
  return (
    <Tappable
      label={spoken(
        t,
        event.title,
        metrics.compact ? formatEventTime(event, t.language) : time,
        event.place,
      )}
      onPress={() => onOpen([event], date)}
      style={[
        styles.block,
        !narrow && styles.roomy,
        frameOf(block, metrics),
        { backgroundColor: tones[tone].fill },
      ]}
    >
      <GridText
        bold
        type={narrow ? "tiny" : "label"}
        tone={tone}
        numberOfLines={
          narrow
            ? linesIn(block, metrics, TIGHT_LINE)
            : linesIn(block, metrics, TITLE_LINE, TIGHT_LINE)
        }
      >
        {event.title}
      </GridText>
      {!narrow && (
        <GridText tone={tone}>
          {[time, event.place].filter(Boolean).join(" · ")}
        </GridText>
      )}
    </Tappable>
  );
}

// Events too close for a thumb share one target, which lists them.
export function BundleBlock({ block, date, me, metrics, onOpen }) {
  const styles = useStyles();
  const { tones } = usePalette();
  const t = useT();
  const { events, parts, top } = block;
  const titles = events.map(({ title }) => title);
  const count = t("schedule.eventCount", { count: events.length });
  const frame = frameOf(block, metrics);
  const target = {
    label: spoken(
      t,
      count,
      `${formatDay(date, t.language)} ${formatClock(top)}`,
      ...titles.slice(0, TITLES_SPOKEN),
    ),
    onPress: () => onOpen(events, date),
  };
  if (parts)
    return (
      <Tappable {...target} style={frame}>
        {parts.map((part) => {
          const tone = eventTone(part.event, me);
          return (
            <View
              key={part.event.id}
              style={[
                styles.block,
                styles.part,
                frameOf(part, metrics, top),
                { backgroundColor: tones[tone].fill },
              ]}
            >
              <GridText
                bold
                tone={tone}
                numberOfLines={linesIn(part, metrics, TIGHT_LINE)}
              >
                {part.event.title}
              </GridText>
            </View>
          );
        })}
      </Tappable>
    );

  const tone = events.some((event) => eventTone(event, me) === "accent")
    ? "accent"
    : eventTone(events[0], me);
  const tally = metrics.compact
    ? events.length > 1 && t("schedule.more", { count: events.length - 1 })
    : count;
  return (
    <Tappable
      {...target}
      style={[
        styles.block,
        !metrics.compact && styles.roomy,
        frame,
        { backgroundColor: tones[tone].fill },
      ]}
    >
      <GridText
        bold
        type={metrics.compact ? "tiny" : "label"}
        tone={tone}
        numberOfLines={linesIn(
          block,
          metrics,
          metrics.compact ? TIGHT_LINE : TITLE_LINE,
          TIGHT_LINE,
        )}
      >
        {metrics.compact ? titles[0] : spoken(t, ...titles)}
      </GridText>
      {tally && <GridText tone={tone}>{tally}</GridText>}
    </Tappable>
  );
}

const useStyles = themed((palette) => ({
  block: {
    overflow: "hidden",
    paddingHorizontal: 1,
    paddingTop: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: palette.card,
  },
  roomy: { paddingHorizontal: space.small, borderRadius: space.small },
  part: { paddingHorizontal: 0 },
}));
