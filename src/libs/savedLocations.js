import { createSignal } from "../helpers/signal.js";
import { createTurns } from "../helpers/inTurn.js";

const LOCATION_COLOURS = 6;
const NOTHING_SAVED = {
  saved: [],
  activeCode: null,
  link: null,
  revocations: [],
};

function leastUsedColour(saved) {
  const uses = Array.from(
    { length: LOCATION_COLOURS },
    (_, colour) => saved.filter((each) => each.colour === colour).length,
  );
  return uses.indexOf(Math.min(...uses));
}

export const withLocation = (state, code, fields) => ({
  ...state,
  saved: state.saved.some((each) => each.code === code)
    ? state.saved.map((each) =>
        each.code === code ? { ...each, ...fields } : each,
      )
    : [
        ...state.saved,
        {
          code,
          colour: leastUsedColour(state.saved),
          hasSession: false,
          user: null,
          ...fields,
        },
      ],
});

// The device's record of its codes, the open one, the link to follow and the tokens left to revoke.
export async function openSavedLocations(store) {
  const changes = createSignal();
  const inTurn = createTurns();
  let state = (await store.read("locations")) ?? NOTHING_SAVED;

  const change = (edit) =>
    inTurn(async () => {
      const next = edit(state);
      if (JSON.stringify(next) === JSON.stringify(state)) return;
      await store.write("locations", next);
      state = next;
      changes.emit();
    });

  return {
    state: () => state,
    find: (code) => state.saved.find((each) => each.code === code),
    subscribe: changes.subscribe,
    change,
    update: (code, fields) =>
      change((current) => withLocation(current, code, fields)),
  };
}
