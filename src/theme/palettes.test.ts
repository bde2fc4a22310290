import { clutchPalette, darkPalette, lightPalette, TONES } from './palettes';

const MIN_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort();
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_TOKENS = ['text', ...Object.values(TONES).map(({ text }) => text)];
const PAGE_TOKENS = ['pageGradient', 'pageCircle', 'surface'];

const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => PAGE_TOKENS.map((background) => [text, background])),
  ...Object.values(TONES).flatMap(({ text, tint }) => [
    [text, tint],
    ['text', tint],
  ]),
  ['textSecondary', 'accentTint'],
  ['onAccent', 'accent'],
  ['onAccent', 'accentGradient'],
  ['onDanger', 'danger'],
  ['onGold', 'gold'],
  ['onGold', 'goldGradient'],
  ['onInk', 'ink'],
];

describe.each(Object.entries({ lightPalette, darkPalette, clutchPalette }))(
  '%s',
  (_name, palette) => {
    test.each(TOKEN_PAIRS)('%s on %s reaches 4.5:1', (textToken, backgroundToken) => {
      const contrasts = [palette[backgroundToken]]
        .flat()
        .map((background) => getContrast(palette[textToken], background));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  },
);
