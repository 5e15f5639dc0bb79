/**
 * The catalogue of screen states. Each file in `states/` calls `defineStates`.
 *
 *   npm test                                      checks each state with axe, in light and dark
 *   npm run screenshots                           writes screenshots/<variant>/<state>-<scheme>.png
 *   npm run screenshots -- --grep list-           only the states whose name matches
 *   PREVIEW_URL=http://localhost:8081 npm run …   uses a running `npm run dev`
 */
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';

const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Longer than the app's transitions, which run on animation frames and cannot be awaited. */
const TRANSITION_MS = 700;
/** Lets the app render again after the color scheme has changed. */
const RENDER_MS = 200;
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/**
 * Drives `page` from the empty alarm list (Tuesday 2027-01-12 23:00, clock paused, 24-hour format)
 * to one state, by role and name and through `window.simulator`. It ends by awaiting something
 * that only this state shows.
 */
type EnterState = (page: Page) => Promise<unknown>;

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode analyzes in the page itself, instead of opening a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(AXE_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** The keys of `states` are file names in kebab-case, and start with the screen's name. */
export function defineStates(states: Record<string, EnterState>): void {
  for (const [name, enterState] of Object.entries(states)) {
    test(name, async ({ page, screenshotDirectory }) => {
      await enterState(page);
      await page.waitForTimeout(TRANSITION_MS);

      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(RENDER_MS);
        if (screenshotDirectory) {
          await page.screenshot({ path: `${screenshotDirectory}/${name}-${colorScheme}.png` });
        } else {
          expect.soft(await listAccessibilityViolations(page), colorScheme).toEqual([]);
        }
      }
    });
  }
}
