/** Starts counting the taps that the page receives. Resolves with a function that reads the count. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}
