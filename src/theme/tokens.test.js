import { brandGradient, darkColors, lightColors, TONES } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

const SURFACES = ['background', 'surface', 'primaryContainer'];
const TEXT_COLORS = ['onBackground', 'onSurface', 'onSurfaceVariant'];

/** Every `[text, background]` pair of token names that a screen can draw. */
const TOKEN_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(TONES).flatMap(({ color, onColor, container }) => [
    [color, container],
    [color, 'background'],
    [color, 'surface'],
    [onColor, color],
  ]),
];

/** Returns the WCAG relative luminance of a "#RRGGBB" `color`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const isReadable = (...colors) => getContrastRatio(...colors) >= MIN_CONTRAST_RATIO;

test('#777777 on white has the published ratio of 4.48', () => {
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text and background pair of the %s theme reaches 4.5:1', (_, colors) => {
  const failingPairs = TOKEN_PAIRS.filter(
    ([text, background]) => !isReadable(colors[text], colors[background]),
  );

  expect(failingPairs).toEqual([]);
});

test('text reaches 4.5:1 on every stop of the brand gradient', () => {
  expect(brandGradient.filter((stop) => !isReadable(lightColors.onBrand, stop))).toEqual([]);
});
