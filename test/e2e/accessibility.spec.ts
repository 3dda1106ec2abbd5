import axe from "axe-core";

import { expect, test } from "./app";
import { tour } from "./tour";

const CONTROLS =
  ":is([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider], input, textarea)";
const IN_REACH = ":visible:not([aria-hidden=true] *)";

test.describe.configure({ timeout: 300_000 });

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds nothing serious on any ${colorScheme} screen`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axe.source);
    await tour(app, async (screen) => {
      const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ["violations"] }),
      );
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
      expect.soft(serious, screen).toEqual([]);
    });
  });
}

for (const textScale of [1, 2]) {
  test(`at 320×568 with text at ${textScale * 100}%, targets are 48 points and nothing sticks out`, async ({
    app,
    page,
  }, info) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.addInitScript(enlargeText, textScale);
    await tour(app, async (screen) => {
      await page.screenshot({ path: info.outputPath(`${screen}.png`) });
      const boxesOf = (selector) =>
        page.locator(selector + IN_REACH).evaluateAll((elements) =>
          elements.map((each) => ({
            name: each.ariaLabel ?? each.textContent,
            ...each.getBoundingClientRect().toJSON(),
          })),
        );
      const small = (await boxesOf(CONTROLS)).filter(
        ({ width, height }) => Math.min(width, height) < 47.9,
      );
      const outside = (await boxesOf("[dir]")).filter(({ left, right }) => left < 0 || right > 320);
      expect
        .soft(
          [...small, ...outside].map(({ name }) => name),
          screen,
        )
        .toEqual([]);
    });
  });
}

/** Does to the page what a phone's text size does, which the web build has no setting for. */
function enlargeText(scale) {
  // The limits that the layout relies on: the tab labels, the format button, and the counts on pins.
  const limits = [
    ["[role=tab]", 1.5],
    ["[aria-label^='Coordinate format']", 1.2],
    ["[aria-label^='Pin:']", 1],
  ];
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    "[data-scaled] { font-size: var(--size) !important; line-height: var(--line) !important }",
  );
  document.adoptedStyleSheets.push(sheet);
  new MutationObserver(() => {
    for (const text of document.querySelectorAll(
      ":is(body [dir], input, textarea):not([data-scaled])",
    )) {
      const factor = Math.min(scale, limits.find(([within]) => text.closest(within))?.[1] ?? scale);
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.dataset.scaled = "";
      text.style.setProperty("--size", `${parseFloat(fontSize) * factor}px`);
      text.style.setProperty("--line", `${parseFloat(lineHeight) * factor}px`);
    }
  }).observe(document, { childList: true, subtree: true });
}
