import { Tile } from "../Tile";

const LOOKS = {
  chat: { icon: "chatbubble-ellipses-outline", tone: "blue" },
  approval: { icon: "document-text-outline", tone: "warning" },
  task: { icon: "checkbox-outline", tone: "accent" },
  schedule: { icon: "calendar-outline", tone: "teal" },
  system: { icon: "megaphone-outline", tone: "violet" },
};

export const KindTile = ({ kind }) => (
  <Tile {...(LOOKS[kind] ?? LOOKS.system)} />
);
