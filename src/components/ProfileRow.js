import { useT } from "../assets/locales";
import { Pill } from "./Pill";
import { Row, Wrap } from "./Row";
import { Avatar } from "./Tile";

const ROLE_TONES = { staff: "neutral", approver: "blue", admin: "soft" };

// `children` follow the role.
export function ProfileRow({ user, children, ...row }) {
  const t = useT();
  return (
    <Row
      bold
      title={user.displayName}
      subtitle={user.email}
      leading={<Avatar person={user} />}
      {...row}
    >
      <Wrap>
        <Pill
          tone={ROLE_TONES[user.role]}
          text={t(`common.roles.${user.role}`)}
        />
        {children}
      </Wrap>
    </Row>
  );
}
