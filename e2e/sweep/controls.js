// Each takes the key of its wording, so that one tour serves both languages, or a pattern for a record's own name.
export function controlsOf({ t, page }) {
  const find = (role, name) =>
    page.getByRole(role, {
      name:
        name instanceof RegExp
          ? name
          : new RegExp(`^${t(name)}($|[ ,、])| ${t(name)}$`),
    });
  async function press(name) {
    const inOverlay = (await page.locator("[aria-modal]").count()) > 0;
    await find("button", name)[inOverlay ? "last" : "first"]().click();
  }
  return {
    t,
    press,
    choose: (name) => find("radio", name).click(),
    tab: (name) => find("tab", name).click(),
    close: () => press("common.close"),
    async back(times = 1) {
      for (let step = 0; step < times; step++) await press("common.back");
    },
  };
}
