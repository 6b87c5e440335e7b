// Renders assets/*.png from the wren mark: node dev/renderIcons.js
import { chromium } from '@playwright/test';
import { LIGHT_COLORS } from '../constants/colors.js';
import { WREN_MARK_PATH } from '../constants/wrenMark.js';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium.js';

// `markScale` is the mark's share of the image. An absent `cornerRadius` means no background.
const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.68, cornerRadius: 0 },
  { name: 'splash', size: 512, markScale: 0.68, cornerRadius: 28 },
  { name: 'favicon', size: 64, markScale: 0.8, cornerRadius: 24 },
  { name: 'adaptive-icon', size: 1024, markScale: 0.5 },
  { name: 'notification-icon', size: 96, markScale: 1 },
];

function renderSvg({ size, markScale, cornerRadius }) {
  const offset = 50 * (1 - markScale);
  const background = `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)"/>`;
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100" style="display:block">
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${LIGHT_COLORS.gradientStart}"/>
      <stop offset="1" stop-color="${LIGHT_COLORS.gradientEnd}"/>
    </linearGradient>
    ${cornerRadius === undefined ? '' : background}
    <path d="${WREN_MARK_PATH}" fill="${LIGHT_COLORS.onGradient}" fill-rule="evenodd"
      transform="translate(${offset} ${offset}) scale(${markScale})"/>
  </svg>`;
}

const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setContent(renderSvg(icon));
  await page.locator('svg').screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
}
await browser.close();
