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

export const withoutLocation = (state, code) => ({
  ...state,
  saved: state.saved.filter((each) => each.code !== code),
  activeCode: state.activeCode === code ? null : state.activeCode,
});

// `link` waits to be opened. `openedLink` has been, but the server has not answered since.
export const withoutLink = (state, slot, code) =>
  state[slot]?.code === code ? { ...state, [slot]: null } : state;

export const withLinkRestored = (state, code) =>
  state.openedLink?.code === code
    ? { ...state, link: state.link ?? state.openedLink, openedLink: null }
    : state;

// The device's record of its codes, the open one, its links and the tokens left to revoke.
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
