import { DARK_COLORS, LIGHT_COLORS, TONES } from '../theme';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger', 'high', 'middle', 'low'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['textSecondary', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('outline on %s has a contrast of at least 3', (background) => {
    expect(computeContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
