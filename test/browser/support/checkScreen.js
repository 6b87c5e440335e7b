import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../../constants/layout.js';

const TARGET_SELECTOR =
  'button, a, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch]';

function listSmallTargets(page) {
  return page
    .locator(TARGET_SELECTOR)
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TOUCH_SIZE,
    );
}

/** Text that runs past its own box or the screen's edge, outside rows that scroll sideways. */
function listClippedText(page) {
  return page.locator('[dir=auto]').evaluateAll((elements) => {
    const hasHorizontalScroll = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        hasHorizontalScroll(element.parentElement));
    const isClipped = (element) =>
      element.scrollWidth > element.clientWidth + 1 ||
      element.getBoundingClientRect().right > document.body.clientWidth + 1;
    return elements
      .filter(
        (element) =>
          element.checkVisibility() && isClipped(element) && !hasHorizontalScroll(element),
      )
      .map((element) => element.textContent)
      .filter(Boolean);
  });
}

async function saveScreenshots(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({
      path: `${process.env.SCREENSHOT_DIRECTORY}/${name}-${colorScheme}.png`,
    });
  }
}

/** Checks the visible screen's accessibility and layout. SCREENSHOT_DIRECTORY also saves screenshots. */
export async function checkScreen(page, name) {
  if (process.env.SCREENSHOT_DIRECTORY) await saveScreenshots(page, name);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small targets on ${name}`).toEqual([]);
  expect.soft(await listClippedText(page), `clipped text on ${name}`).toEqual([]);
}
