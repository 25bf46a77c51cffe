import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { SCREEN_TOURS } from './screenTours';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** Covers every pair of screen size, color scheme and text scale. */
const DISPLAYS = [
  { viewport: REGULAR_PHONE, colorScheme: 'light', textScale: 1 },
  { viewport: REGULAR_PHONE, colorScheme: 'dark', textScale: 2 },
  { viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 1 },
  { viewport: SMALL_PHONE, colorScheme: 'light', textScale: 2 },
];

const CONTROL_SELECTOR =
  ':is(button, input, textarea, [role=radio], [role=checkbox], [role=switch]):not([aria-label="Dev menu"]):visible';

/** A fade in progress would fail the contrast check. */
async function waitForFades(page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('div[style*=opacity]')].every(
      element => element.style.opacity === '1',
    ),
  );
}

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // This rule asks for a keyboard tab stop on each scroll view, which a phone does not use.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(controls =>
      controls
        .filter(
          control => Math.min(control.offsetWidth, control.offsetHeight) < 48,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    );
}

/** Text that extends past the side of the screen, apart from the scrolling segments of Lists. */
function listOverflowingTexts(page) {
  return page
    .locator('[dir=auto]:not([aria-label=List] *):visible')
    .evaluateAll(texts =>
      texts
        .filter(text => {
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > window.innerWidth;
        })
        .map(text => text.textContent),
    );
}

for (const { viewport, colorScheme, textScale } of DISPLAYS) {
  test.describe(`${viewport.width} pt, ${colorScheme}, text scale ${textScale}`, () => {
    test.use({
      viewport,
      colorScheme,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`${tourName} are accessible`, async ({ page }, testInfo) => {
        test.slow();
        await page.addInitScript(
          scale =>
            localStorage.setItem(
              'settings',
              JSON.stringify({ textScale: scale }),
            ),
          textScale,
        );
        let viewIndex = 10;

        await runTour(page, async viewName => {
          await waitForFades(page);
          await page.screenshot({
            path: testInfo.outputPath(`${viewIndex++}.png`),
          });
          expect.soft(await listSmallControls(page), viewName).toEqual([]);
          expect.soft(await listOverflowingTexts(page), viewName).toEqual([]);
          await expect
            .poll(() => listAxeViolations(page), {
              message: viewName,
              timeout: 60_000,
            })
            .toEqual([]);
        });
      });
    }
  });
}
