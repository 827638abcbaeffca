import axe from "axe-core";
import { translations } from "../../src/assets/locales/translations.js";
import { expect } from "../fixtures.js";
import {
  isSettled,
  readRoutes,
  readTexts,
  seriousViolations,
  startDateAt,
} from "./inPage.js";
import { enlargeText } from "./largeText.js";

// The demo is dated from today, so a fixed day gives the same screens on every run.
const NOW = "2027-01-13T01:00:00.000Z";
const LEFT_RAW = /\[missing|%\{|\bundefined\b|\bNaN\b|\[object|Invalid Date/;
const FOREIGN = {
  en: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+/gu,
  ja: /[A-Za-z]{3,}/g,
};
// A status such as "pending" comes from the server too, and must never show as it came.
const IDENTIFIER = /^[a-z_]+$/;

const stringsIn = (value) =>
  typeof value === "object"
    ? Object.values(value ?? {}).flatMap(stringsIn)
    : [String(value)];

const wordingIn = (language) => (key) =>
  key.split(".").reduce((part, name) => part[name], translations[language]);

// A phone under the given conditions, whose `faults()` lists what is wrong with the screen on show.
export async function inspectedPhone(newPhone, standIn, conditions) {
  const { language, theme, textScale, withAxe } = conditions;
  const ownWords = new Set(stringsIn(translations[language]));
  const knownWords = new Set(ownWords);
  await standIn.control("clock", { now: NOW });
  await standIn.control("reset-demo", {});
  const phone = await newPhone({
    locale: language,
    colorScheme: theme,
    viewport: { width: 320, height: 640 },
    async beforeLaunch(context) {
      await context.addInitScript(startDateAt, NOW);
      if (textScale > 1) await enlargeText(context, textScale);
      if (withAxe) await context.addInitScript(axe.source);
    },
  });
  const { page } = phone;

  const replies = [];
  page.on("response", (response) => {
    if (!response.url().includes("/api/")) return;
    replies.push(
      response.json().then(
        (body) =>
          stringsIn(body)
            .filter((value) => !IDENTIFIER.test(value))
            .forEach((value) => knownWords.add(value)),
        () => {},
      ),
    );
  });

  // Words in the other language's script must be the server's own, or in this language's wording.
  function untranslated(strings, verbatim) {
    const known = [...knownWords].join("\n").toLowerCase();
    const isForeign = (words) =>
      words
        .match(FOREIGN[language])
        ?.some((word) => !known.includes(word.toLowerCase()));
    return strings.filter(
      (words) => LEFT_RAW.test(words) || (!verbatim && isForeign(words)),
    );
  }

  return {
    ...phone,
    t: wordingIn(language),
    routes: () =>
      page
        .locator("h1:visible")
        .or(page.locator("body"))
        .last()
        .evaluate(readRoutes),
    // `verbatim` is for a screen of other people's text, such as a licence. `excused` matches faults that the screen cannot help.
    async faults({ verbatim, excused } = {}) {
      await expect.poll(() => page.evaluate(isSettled)).toBe(true);
      const { texts, names } = await page
        .locator("body, [aria-modal]")
        .last()
        .evaluate(readTexts);
      await Promise.all(replies);
      const listed = (fault, test) =>
        texts
          .filter(test)
          .map(({ words }) => `${fault}: ${words.slice(0, 60)}`);
      return [
        ...listed("clipped", ({ clipped }) => clipped),
        ...listed("squeezed", ({ squeezed }) => squeezed),
        // A record's words may end in an ellipsis. The app's own may not.
        ...listed(
          "cut short",
          (text) => text.shortened && ownWords.has(text.words),
        ),
        ...untranslated(
          [...texts.map(({ words }) => words), ...names],
          verbatim,
        ).map((words) => `untranslated: ${words}`),
        ...(withAxe ? await page.evaluate(seriousViolations) : []),
      ].filter((fault) => !excused?.test(fault));
    },
  };
}
