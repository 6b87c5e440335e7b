import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DARK_COLORS, LIGHT_COLORS } from '../../constants/colors.js';

const TONES = ['accent', 'success', 'warning', 'danger', 'info', 'neutral'];
const SURFACES = ['background', 'card', 'panel'];
const TINTS = TONES.map((tone) => `${tone}Tint`);

// Each text color, with every color that it is drawn on.
const BACKGROUNDS_BY_TEXT = {
  text: [...SURFACES, ...TINTS],
  secondaryText: [...SURFACES, ...TINTS],
  ...Object.fromEntries(TONES.map((tone) => [tone, [...SURFACES, `${tone}Tint`]])),
  onAccent: ['accent'],
  onGradient: ['gradientStart', 'gradientEnd'],
  onWalletButton: ['walletButton'],
};

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const [themeName, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
  test(`all ${themeName} text has a contrast of at least 4.5`, () => {
    const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT)
      .flatMap(([text, backgrounds]) => backgrounds.map((background) => [text, background]))
      .filter(([text, background]) => computeContrast(colors[text], colors[background]) < 4.5);
    assert.deepEqual(failingPairs, []);
  });

  test(`${themeName} control outlines have a contrast of at least 3`, () => {
    const failingSurfaces = SURFACES.filter(
      (surface) => computeContrast(colors.outline, colors[surface]) < 3,
    );
    assert.deepEqual(failingSurfaces, []);
  });
}
