import { useT } from "../../assets/locales";
import { RowGroup, Section } from "../../components/Card";
import { CodeForm } from "../../components/locations/CodeForm";
import { Entrance } from "../../components/locations/Entrance";
import { LocationRow } from "../../components/locations/LocationRow";
import { useCodeEntry } from "../../hooks/locations/useCodeEntry";
import {
  useLocationActions,
  useSavedLocations,
} from "../../hooks/locations/useLocations";

export function CodeScreen() {
  const t = useT();
  const entry = useCodeEntry();
  const locations = useSavedLocations();
  const { open, remove } = useLocationActions();
  return (
    <Entrance subtitle={t("locations.tagline")}>
      <CodeForm entry={entry} />
      {locations.length > 0 && (
        <Section title={t("locations.saved")}>
          <RowGroup>
            {locations.map((location) => (
              <LocationRow
                key={location.code}
                location={location}
                onOpen={() => open(location)}
                onRemove={() => remove(location)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Entrance>
  );
}
