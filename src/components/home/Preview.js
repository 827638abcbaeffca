import { useT } from "../../assets/locales";
import { RowGroup, Section } from "../Card";
import { Row } from "../Row";
import { Tile } from "../Tile";

// The first `rows` of a module's `total`, with ways to the rest. `empty` is {icon, text}.
export function Preview({ title, rows, total, empty, onSeeAll }) {
  const t = useT();
  const seeAll = t("common.seeAll");
  const hidden = total - rows.length;
  return (
    <Section
      title={title}
      action={{
        title: seeAll,
        label: `${seeAll}: ${title}`,
        onPress: onSeeAll,
      }}
    >
      <RowGroup inset={false}>
        {rows}
        {total === 0 && (
          <Row
            color="secondary"
            lines={4}
            title={empty.text}
            leading={<Tile icon={empty.icon} tone="neutral" />}
          />
        )}
        {hidden > 0 && (
          <Row
            chevron
            color="secondary"
            title={t("home.more", { hidden })}
            onPress={onSeeAll}
          />
        )}
      </RowGroup>
    </Section>
  );
}
