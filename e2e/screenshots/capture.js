/** Defines screenshot tours: each runs once per viewport, and captures light and dark. */
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../scripts/server');
const { test } = require('../support/app');

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
};
const ANIMATION_DURATION_MS = 400;

/** `runTour` receives Playwright's fixtures and `capture(name, options)`. */
function defineTour(title, runTour) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    test.describe(`@${viewportName}`, () => {
      test.use({ viewport, deviceScaleFactor: viewportName === 'tablet' ? 1 : 2 });

      test(title, async ({ page, context }) => {
        async function capture(name, { target = page, fullPage = false } = {}) {
          // A phone has no hover state.
          await target.mouse.move(-1, -1);
          for (const colorScheme of ['dark', 'light']) {
            await target.emulateMedia({ colorScheme });
            await target.waitForTimeout(ANIMATION_DURATION_MS);
            const file = path.join('screenshots', `${viewportName}-${colorScheme}`, `${name}.png`);
            await target.screenshot({ path: path.join(ROOT_DIRECTORY, file), fullPage });
          }
        }
        await runTour({ page, context, capture });
      });
    });
  }
}

module.exports = { defineTour };
