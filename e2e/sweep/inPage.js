// Each of these runs in the page, so it can use nothing from outside its own body.

// Playwright's own clock would also replace animation frames and the performance entries that a package's frame reads.
export function startDateAt(instant) {
  const RealDate = Date;
  const shift = RealDate.parse(instant) - RealDate.now();
  window.Date = class extends RealDate {
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [Date.now()]));
    }

    static now = () => RealDate.now() + shift;
  };
}

// Resolves once nothing is loading and two frames in a row are laid out alike.
export async function isSettled() {
  const layout = async () => {
    await new Promise(requestAnimationFrame);
    return [...document.querySelectorAll("[dir]")]
      .map((text) => JSON.stringify(text.getBoundingClientRect()))
      .join();
  };
  await document.fonts.ready;
  const loading = [...document.querySelectorAll("[role=progressbar]")].some(
    (bar) =>
      bar.checkVisibility({ visibilityProperty: true }) &&
      !bar.closest("[aria-hidden=true]"),
  );
  const frames = [await layout(), await layout(), await layout()];
  return !loading && new Set(frames).size === 1;
}

// The route that draws `element`, and every route that its navigators know.
export function readRoutes(element) {
  const key = Object.keys(element).find((name) => /^__reactFiber/.test(name));
  const screens = [];
  for (let fiber = element[key]; fiber; fiber = fiber.return) {
    const { route, navigation } = fiber.memoizedProps ?? {};
    if (route && navigation) screens.push({ route, navigation });
  }
  return {
    shown: screens.map(({ route }) => route.name),
    registered: screens.flatMap(
      ({ navigation }) => navigation.getState().routeNames,
    ),
  };
}

// Every text under `root`, with what its layout does to it, and every name and placeholder.
export function readTexts(root) {
  const SLACK = 1.5;
  const FEWEST_LETTERS = 3;
  const AXES = [
    ["overflowX", "left", "right"],
    ["overflowY", "top", "bottom"],
  ];
  const isShown = (element) =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) &&
    // An icon or a tile hides from screen readers but not from the eye, and a covered screen from both.
    !element.closest("[aria-hidden=true]:has([role=button]), [inert]");

  function leavesItsBox(text, [overflow, start, end]) {
    const own = text.getBoundingClientRect();
    let placedFreely = false;
    for (let child = text; child.parentElement; child = child.parentElement) {
      const { position } = getComputedStyle(child);
      if (position === "fixed") return false;
      const box = child.parentElement;
      const style = getComputedStyle(box);
      if (/auto|scroll/.test(style[overflow])) return false;
      if (style.display === "contents") continue;
      placedFreely ||= position === "absolute";
      if (placedFreely && style[overflow] === "visible") continue;
      const edge = box.getBoundingClientRect();
      if (own[start] < edge[start] - SLACK || own[end] > edge[end] + SLACK)
        return true;
    }
    return false;
  }

  function splitsWord(text) {
    const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const { 0: word, index } of node.data.matchAll(
        /(?<!\S)([A-Za-z]{2,14}|\d[\d:,]*\d)(?=[.,?]?(\s|$))/g,
      )) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const parts = [...range.getClientRects()].filter(
          ({ width }) => width > 0,
        );
        if (new Set(parts.map(({ top }) => top)).size > 1) return true;
      }
    }
    return false;
  }

  function describe(text) {
    const style = getComputedStyle(text);
    const overflows =
      text.scrollWidth > text.clientWidth + SLACK ||
      text.scrollHeight > text.clientHeight + parseFloat(style.fontSize) / 2;
    const shortened = overflows && style.textOverflow === "ellipsis";
    const narrow =
      text.clientWidth < FEWEST_LETTERS * parseFloat(style.fontSize);
    const wraps = text.clientHeight > 2.5 * parseFloat(style.fontSize);
    return {
      words: text.textContent,
      shortened,
      clipped:
        (overflows && !shortened) ||
        AXES.some((axis) => leavesItsBox(text, axis)),
      squeezed:
        splitsWord(text) ||
        (narrow && (shortened || wraps) && text.textContent.length > 3),
    };
  }

  const all = (selector) =>
    [...root.querySelectorAll(selector)].filter(isShown);
  return {
    texts: all("div[dir], h1, h2, h3")
      .filter(
        (text) =>
          /[\p{L}\p{N}]/u.test(text.textContent) && !text.querySelector("div"),
      )
      .map(describe),
    names: all("[aria-label], [placeholder]")
      .flatMap((element) => [element.ariaLabel, element.placeholder])
      .filter(Boolean),
  };
}

export async function seriousViolations() {
  const { violations } = await window.axe.run(document, {
    iframes: false,
    resultTypes: ["violations"],
  });
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ target, html }) => {
        const element = document.querySelector(target[0]);
        return `axe ${id}: ${element.ariaLabel ?? (element.textContent.slice(0, 60) || html)}`;
      }),
    );
}
