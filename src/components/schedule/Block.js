import { View } from "react-native";
import { useT } from "../../assets/locales";
import { space, themed } from "../../assets/theme";
import { formatDay, formatTime } from "../../helpers/format";
import { formatClock, formatEventTime } from "../../rules/scheduleWording";
import { Tappable } from "../Tappable";
import { spoken } from "../wording";
import { TIGHT_LINE } from "./gridMetrics";
import { GridText } from "./GridText";
import { eventTone } from "./wording";

const TITLE_LINE = 20;
const PADDING = 5;
const NARROW = 90;
const TONES_BY_WEIGHT = ["accent", "blue", "neutral"];

const frameOf = ({ top, bottom, left, right }, { heightOf }, origin = 0) => ({
  top: heightOf(top - origin),
  height: heightOf(bottom - top),
  left: `${left * 100}%`,
  width: `${(right - left) * 100}%`,
});

const isNarrow = ({ left, right }, { column }) =>
  (right - left) * column < NARROW;

// How many lines of a title fit, with or without a small line beneath them.
function linesIn(block, metrics, withFootnote) {
  const height = metrics.heightOf(block.bottom - block.top) - PADDING;
  const room = height / metrics.textScale - (withFootnote ? TIGHT_LINE : 0);
  const line = isNarrow(block, metrics) ? TIGHT_LINE : TITLE_LINE;
  return Math.max(1, Math.floor(room / line));
}

function useLook(block, metrics, tone, origin) {
  const styles = useStyles();
  const narrow = isNarrow(block, metrics);
  return {
    narrow,
    title: { tone, bold: true, type: narrow ? "tiny" : "label" },
    style: [
      styles.block,
      frameOf(block, metrics, origin),
      styles[tone],
      !narrow && styles[`${tone}Roomy`],
    ],
  };
}

function EventBlock({ block, date, me, metrics, onOpen }) {
  const t = useT();
  const { event } = block;
  const tone = eventTone(event, me);
  const { narrow, title, style } = useLook(block, metrics, tone);
  const time = formatEventTime(event, t.language, {
    shownDay: metrics.compact ? undefined : date,
  });
  const detailed = !narrow && !metrics.compact;
  return (
    <Tappable
      label={spoken(t, event.title, time, event.place)}
      onPress={() => onOpen([event], date)}
      style={style}
    >
      <GridText {...title} numberOfLines={linesIn(block, metrics, detailed)}>
        {event.title}
      </GridText>
      {detailed && (
        <GridText tone={tone}>
          {[time, event.place].filter(Boolean).join(" · ")}
        </GridText>
      )}
    </Tappable>
  );
}

function useBundleTarget({ block: { events, top }, date, onOpen }, shownTexts) {
  const t = useT();
  return {
    label: spoken(
      t,
      ...shownTexts,
      formatDay(date, t.language),
      formatClock(top),
    ),
    onPress: () => onOpen(events, date),
  };
}

function Part({ part, origin, me, metrics }) {
  const styles = useStyles();
  const look = useLook(part, metrics, eventTone(part.event, me), origin);
  return (
    <View style={[look.style, styles.part]}>
      <GridText {...look.title} numberOfLines={linesIn(part, metrics)}>
        {part.event.title}
      </GridText>
    </View>
  );
}

// Events too narrow for a thumb share one target, which lists them.
function SideBySide(props) {
  const styles = useStyles();
  const { block, me, metrics } = props;
  const target = useBundleTarget(
    props,
    block.events.map(({ title }) => title),
  );
  return (
    <Tappable {...target} style={[styles.frame, frameOf(block, metrics)]}>
      {block.parts.map((part) => (
        <Part
          key={part.event.id}
          {...{ part, me, metrics }}
          origin={block.top}
        />
      ))}
    </Tappable>
  );
}

function Crowd(props) {
  const t = useT();
  const { block, me, metrics } = props;
  const { events } = block;
  const tone = TONES_BY_WEIGHT.find((each) =>
    events.some((event) => eventTone(event, me) === each),
  );
  const { narrow, title, style } = useLook(block, metrics, tone);
  const lines = linesIn(block, metrics, true);
  const shown = narrow
    ? [events[0].title]
    : events
        .slice(0, lines)
        .map((event) => `${formatTime(event.startAt)}  ${event.title}`);
  const count = events.length - shown.length;
  const more = count > 0 && t("schedule.more", { count });
  return (
    <Tappable {...useBundleTarget(props, [...shown, more])} style={style}>
      {shown.map((text, index) => (
        <GridText key={index} {...title} numberOfLines={narrow ? lines : 1}>
          {text}
        </GridText>
      ))}
      {more && <GridText tone={tone}>{more}</GridText>}
    </Tappable>
  );
}

// Takes one block of layOutDay.
export function Block(props) {
  if (props.block.event) return <EventBlock {...props} />;
  return props.block.parts ? <SideBySide {...props} /> : <Crowd {...props} />;
}

const useStyles = themed((palette) => ({
  frame: { position: "absolute" },
  block: {
    position: "absolute",
    overflow: "hidden",
    paddingHorizontal: 1,
    paddingTop: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: palette.card,
  },
  ...Object.fromEntries(
    TONES_BY_WEIGHT.flatMap((tone) => [
      [tone, { backgroundColor: palette.tones[tone].fill }],
      [
        `${tone}Roomy`,
        {
          paddingLeft: space.medium,
          paddingRight: space.tiny,
          boxShadow: `inset 3px 0 0 ${palette.tones[tone].text}`,
        },
      ],
    ]),
  ),
  part: { paddingHorizontal: 0 },
}));
