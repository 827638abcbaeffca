// Runs in the page. As on a phone, only font size and line height grow, and each Text may cap or refuse it.
function growText(scale) {
  const TEXT = "div[dir], h1, h2, h3, input, textarea";
  const sheet = new CSSStyleSheet();
  const sizes = new Set();
  document.adoptedStyleSheets = [sheet];

  // react-native-web drops these props, so they are read from React's own tree.
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => /^__reactFiber/.test(name));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier >= 1)
        return Math.min(scale, props.maxFontSizeMultiplier);
    }
    return scale;
  }

  function grownStyle(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const grow = (length) =>
      length === "normal"
        ? length
        : `${parseFloat(length) * scaleOf(element)}px`;
    return `font-size:${grow(fontSize)}!important;line-height:${grow(lineHeight)}!important`;
  }

  new MutationObserver((changes) => {
    const texts = changes
      .flatMap(({ type, target, addedNodes }) =>
        type === "attributes" ? target.closest(TEXT) : [...addedNodes],
      )
      .filter((node) => node instanceof Element)
      .flatMap((node) => [node.closest(TEXT), ...node.querySelectorAll(TEXT)])
      .filter(Boolean);
    const elements = [...new Set(texts)].flatMap((text) => [
      text,
      ...text.querySelectorAll("span"),
    ]);
    elements.forEach((element) => delete element.dataset.grown);
    elements.map(grownStyle).forEach((style, index) => {
      if (!sizes.has(style))
        sheet.insertRule(`[data-grown="${style}"]{${style}}`);
      sizes.add(style);
      elements[index].dataset.grown = style;
    });
  }).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ["class"],
  });
}

// Takes effect at the next launch. Layouts ask for `fontScale`, which react-native-web holds at 1.
export async function enlargeText(context, scale) {
  await context.addInitScript(growText, scale);
  await context.route("**/_expo/static/js/**", async (route) => {
    const response = await route.fetch();
    const code = await response.text();
    await route.fulfill({
      response,
      body: code.replaceAll("fontScale:1,", `fontScale:${scale},`),
    });
  });
}
