import { useT } from "../../assets/locales";
import { RowGroup, Section } from "../../components/Card";
import { ProfileRow } from "../../components/ProfileRow";
import { Row } from "../../components/Row";
import { Screen, ScrollBody } from "../../components/Screen";
import { Tile } from "../../components/Tile";
import { useLocationActions } from "../../hooks/locations/useLocations";
import { useLocation } from "../../hooks/useConnection";
import { isAdmin } from "../../rules/people";

const GROUPS = [
  {
    title: "more.work",
    entries: [
      ["Tasks", "tasks.title", "checkbox-outline", "soft"],
      ["Files", "files.title", "folder-outline", "blue"],
      ["Notes", "notes.title", "create-outline", "warning"],
      ["WorkSchedule", "more.workSchedule", "time-outline", "teal"],
      ["Packages", "packages.title", "apps-outline", "violet"],
    ],
  },
  {
    title: "administration.title",
    shownTo: isAdmin,
    entries: [
      ["Users", "more.users", "people-outline", "blue"],
      ["Departments", "more.departments", "git-network-outline", "teal"],
      ["OperationLog", "more.operationLog", "receipt-outline", "violet"],
    ],
  },
  {
    title: "more.app",
    entries: [
      ["Locations", "more.switcher", "swap-horizontal-outline", "soft"],
      ["Settings", "settings.title", "settings-outline", "neutral"],
    ],
  },
];

export function MoreScreen({ navigation }) {
  const t = useT();
  const location = useLocation();
  const { signOut, leaveDemo } = useLocationActions();
  const { user, isDemo } = location;
  return (
    <Screen tab title={t("more.title")}>
      <ScrollBody>
        <RowGroup>
          <ProfileRow user={user} />
        </RowGroup>
        {GROUPS.filter(({ shownTo }) => shownTo?.(user) ?? true).map(
          ({ title, entries }) => (
            <Section key={title} title={t(title)}>
              <RowGroup>
                {entries.map(([route, name, icon, tone]) => (
                  <Row
                    key={route}
                    chevron
                    title={t(name)}
                    leading={<Tile icon={icon} tone={tone} />}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowGroup>
            </Section>
          ),
        )}
        <RowGroup>
          <Row
            color="danger"
            title={t(isDemo ? "locations.demo.leave" : "locations.signOut")}
            leading={<Tile icon="log-out-outline" tone="danger" />}
            onPress={() => (isDemo ? leaveDemo : signOut)(location)}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
