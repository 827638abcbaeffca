import { memo } from "react";
import { useT } from "../../assets/locales";
import { Pill } from "../Pill";
import { ProfileRow } from "../ProfileRow";
import { Text } from "../Text";

export const UserRow = memo(function UserRow({ user, onOpen }) {
  const t = useT();
  return (
    <ProfileRow
      user={user}
      chevron={Boolean(onOpen)}
      onPress={onOpen && (() => onOpen(user))}
    >
      {!user.active && (
        <Pill tone="danger" text={t("administration.inactive")} />
      )}
      <Text type="meta" color="secondary">
        {user.departmentName ?? t("common.people.noDepartment")}
      </Text>
    </ProfileRow>
  );
});
