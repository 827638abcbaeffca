import { memo } from "react";
import { useT } from "../../assets/locales";
import { Pill } from "../Pill";
import { Row, Wrap } from "../Row";
import { Text } from "../Text";
import { Avatar } from "../Tile";

const ROLE_TONES = { staff: "neutral", approver: "blue", admin: "soft" };

export const UserRow = memo(function UserRow({ user, onOpen }) {
  const t = useT();
  return (
    <Row
      bold
      chevron={Boolean(onOpen)}
      title={user.displayName}
      subtitle={user.email}
      leading={<Avatar person={user} />}
      onPress={onOpen && (() => onOpen(user.id))}
    >
      <Wrap>
        <Pill
          tone={ROLE_TONES[user.role]}
          text={t(`common.roles.${user.role}`)}
        />
        {!user.active && (
          <Pill tone="danger" text={t("administration.inactive")} />
        )}
        <Text type="meta" color="secondary">
          {user.departmentName ?? t("common.people.noDepartment")}
        </Text>
      </Wrap>
    </Row>
  );
});
