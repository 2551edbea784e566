import { avatarColors, darkTheme, lightTheme, tones, type ColorPair } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: ColorPair[] = [
  ...Object.values(tones),
  { foreground: 'text', background: 'background' },
  { foreground: 'textMuted', background: 'background' },
  { foreground: 'textMuted', background: 'primaryTint' },
  { foreground: 'textMuted', background: 'border' },
  { foreground: 'primary', background: 'background' },
  { foreground: 'danger', background: 'surface' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onDanger', background: 'danger' },
  { foreground: 'onBrand', background: 'brand' },
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_scheme, { colors }) => {
  it.each(TEXT_PAIRS)(
    'has 4.5:1 contrast for $foreground on $background',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

it.each(avatarColors)('has 4.5:1 contrast for white initials on %s', (color) => {
  expect(getContrastRatio('#FFFFFF', color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
