import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { size, space, usePalette } from "../../assets/theme";
import { holidayName } from "../../helpers/holidays";
import { Tappable } from "../Tappable";
import { spoken } from "../wording";
import { GridText } from "./GridText";
import { eventTone, shiftWords } from "./wording";

const MOST_BARS = 2;

function Bar({ text, tone, compact, lines, style }) {
  const { tones } = usePalette();
  return (
    <View
      style={[
        compact ? styles.compactBar : styles.bar,
        { backgroundColor: tones[tone].fill },
        style,
      ]}
    >
      <GridText
        bold
        type={compact ? "tiny" : "tag"}
        tone={tone}
        center={compact}
        numberOfLines={lines}
      >
        {text}
      </GridText>
    </View>
  );
}

// Above one day's hours: its holiday, its shifts and the events that fill it.
export function DayBand({ day, me, compact, onOpen }) {
  const t = useT();
  const { date, banner, shifts } = day;
  const holiday = holidayName(date, t.language);
  const shown = banner.slice(0, MOST_BARS);
  const count = banner.length - shown.length;
  const more = count > 0 && t("schedule.more", { count });
  return (
    <View style={[styles.band, !compact && styles.wide]}>
      {shifts.map((part, index) => {
        const { name, shortName, hours } = shiftWords(t, part);
        return (
          <Bar
            key={index}
            tone="teal"
            compact={compact}
            lines={compact && !part.carriedOver ? 1 : 2}
            text={compact ? shortName : `${name}  ${hours}`}
          />
        );
      })}
      {holiday && (
        <GridText
          bold
          type={compact ? "tiny" : "tag"}
          center={compact}
          color="holiday"
          numberOfLines={2}
        >
          {holiday}
        </GridText>
      )}
      {banner.length > 0 && (
        <Tappable
          label={spoken(
            t,
            ...shown.map(({ title }) => title),
            more,
            t("schedule.fields.allDay"),
          )}
          onPress={() => onOpen(banner, date)}
          style={styles.events}
        >
          {shown.map((event, index) => (
            <Bar
              key={index}
              text={event.title}
              tone={eventTone(event, me)}
              compact={compact}
              lines={shown.length === 1 ? 2 : 1}
              style={styles.event}
            />
          ))}
          {more && (
            <GridText center={compact} color="secondary">
              {more}
            </GridText>
          )}
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flex: 1, gap: 2, paddingHorizontal: 1, paddingBottom: space.tiny },
  wide: { paddingRight: space.tiny },
  bar: { paddingHorizontal: space.small, paddingVertical: 2, borderRadius: 6 },
  compactBar: { paddingVertical: 2, borderRadius: 4 },
  events: { minHeight: size.target, gap: 2 },
  event: { flexGrow: 1, justifyContent: "center" },
});
