import { useT } from "../../assets/locales";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { LocationRow } from "../../components/locations/LocationRow";
import { Screen, ScrollBody } from "../../components/Screen";
import { useUnreadMessages } from "../../hooks/chat/useUnreadMessages";
import { useDashboard } from "../../hooks/home/useDashboard";
import {
  useLocationActions,
  useSavedLocations,
} from "../../hooks/locations/useLocations";
import { useConnection } from "../../hooks/useConnection";

export function LocationsScreen({ navigation }) {
  const t = useT();
  const { code } = useConnection();
  const approvals = useDashboard().data?.approvals.total;
  const messages = useUnreadMessages();
  // The open location's row shows what its tabs show, also offline.
  const counts = approvals === undefined ? null : { approvals, messages };
  const locations = useSavedLocations().map((location) =>
    location.code === code ? { ...location, counts } : location,
  );
  const { open, remove } = useLocationActions();
  return (
    <Screen title={t("locations.title")}>
      <ScrollBody>
        <RowGroup>
          {locations.map((location) => (
            <LocationRow
              key={location.code}
              location={location}
              active={location.code === code}
              onOpen={() =>
                location.code === code ? navigation.goBack() : open(location)
              }
              onRemove={() => remove(location)}
            />
          ))}
        </RowGroup>
        <Button
          icon="add"
          title={t("locations.add")}
          onPress={() => navigation.navigate("AddLocation")}
        />
      </ScrollBody>
    </Screen>
  );
}
