import { BANK_COLORS, DARK_COLORS, FILL_COLORS, LIGHT_COLORS, ON_FILL_COLORS } from '../colors';
import { TOPICS } from '../initiatives';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['neutral', 'accent', 'success', 'info', 'warning', 'error', ...TOPICS];

/** Computes the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['textSecondary', 'outline'],
  ['text', 'surfaceSelected'],
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Container`],
    [tone, 'surface'],
    [tone, 'background'],
  ]),
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text in the %s scheme meets WCAG AA', (name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test('text on solid fills meets WCAG AA', () => {
  const fills = Object.values({ ...FILL_COLORS, ...BANK_COLORS });

  expect(
    fills.filter((fill) => getContrast(ON_FILL_COLORS.onFill, fill) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
});
