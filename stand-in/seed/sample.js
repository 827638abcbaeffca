import { readFileSync } from "node:fs";
import { japanDate } from "../../src/helpers/japanTime.js";
import { roster, ROTAS } from "../schedule/roster.js";

const ROTA_BY_EMAIL = {
  sakura: {
    "staff@sakura.example": ROTAS.care,
    "both@sample.example": ROTAS.careDays,
  },
  yamato: {
    "staff@yamato.example": ROTAS.construction,
    "both@sample.example": ROTAS.weekendSite,
  },
};

function withRoster(location, today) {
  const rotas = ROTA_BY_EMAIL[location.code];
  if (!rotas) return location;
  const shifts = location.users
    .filter(({ email }) => rotas[email])
    .flatMap(({ id, email }) =>
      roster({ userId: id, rota: rotas[email], today }),
    );
  return { ...location, shifts };
}

export function readSampleSeed(today = japanDate(Date.now())) {
  const { locations } = JSON.parse(
    readFileSync(new URL("sample.json", import.meta.url), "utf8"),
  );
  return { locations: locations.map((each) => withRoster(each, today)) };
}
