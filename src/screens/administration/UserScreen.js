import { useT } from "../../assets/locales";
import { UserRow } from "../../components/administration/UserRow";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { ScrollBody } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { Text } from "../../components/Text";
import {
  useActiveSwitch,
  useManagedUser,
} from "../../hooks/administration/useAdministration";
import { useMe } from "../../hooks/useConnection";
import { mayDeactivate } from "../../rules/administration";
import { AdminScreen } from "./AdminScreen";

function ActiveSwitch({ user }) {
  const t = useT();
  const { flip, busy } = useActiveSwitch();
  if (!mayDeactivate(useMe(), user))
    return (
      <Notice tone="neutral" text={t("administration.errors.own_account")} />
    );
  return (
    <Button
      kind={user.active ? "dangerOutline" : "primary"}
      title={t(
        `administration.${user.active ? "deactivate" : "reactivate"}.action`,
      )}
      busy={busy}
      onPress={() => flip(user)}
    />
  );
}

function Account({ id }) {
  const t = useT();
  const record = useManagedUser(id);
  return (
    <Loaded record={record}>
      {(user) => (
        <ScrollBody onRefresh={record.refresh}>
          <RowGroup inset={false}>
            <UserRow user={user} />
            <Row
              title={t("administration.users.state")}
              value={
                <Pill
                  tone={user.active ? "success" : "danger"}
                  text={t(
                    `administration.${user.active ? "active" : "inactive"}`,
                  )}
                />
              }
            />
            <Row
              title={t("administration.users.waiting")}
              value={<Text bold>{user.waitingApplications ?? "…"}</Text>}
            />
          </RowGroup>
          <ActiveSwitch user={user} />
        </ScrollBody>
      )}
    </Loaded>
  );
}

export function UserScreen({ id }) {
  const t = useT();
  return (
    <AdminScreen title={t("administration.users.one")}>
      <Account id={id} />
    </AdminScreen>
  );
}
