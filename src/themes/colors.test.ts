import { darkColors, darkSheetColors, lightColors } from './colors';

const TONES = ['neutral', 'success', 'info', 'warning', 'danger'];

// The relative luminance and contrast ratio of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['dark', darkColors],
  ['dark sheet', darkSheetColors],
  ['light', lightColors],
])('keeps every text colour of the %s theme at a contrast of 4.5', (_, colors) => {
  const colorPairs = TONES.flatMap(tone =>
    [colors.background, colors.surface, colors.raisedSurface, colors.toneTint[tone]].map(
      background => [colors.toneText[tone], background],
    ),
  );

  expect(colorPairs.filter(colorPair => getContrast(colorPair) < 4.5)).toEqual([]);
});
