import sharp from 'sharp';

import { darkTheme, lightTheme } from '../src/constants/theme';

interface IconDefinition {
  fileName: string;
  widthPx: number;
  /** Defaults to `widthPx`. */
  heightPx?: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  sunColor: string;
  horizonColor: string;
  backgroundColor?: string;
}

const MARK_WIDTH = 112;
const MARK_HEIGHT = 76;

const { accent, brand, onBrand } = lightTheme.colors;
const COLORS_ON_BRAND = { sunColor: accent, horizonColor: onBrand };
// Android reads only the alpha channel of a notification icon and of a themed icon.
const SILHOUETTE_COLORS = { sunColor: onBrand, horizonColor: onBrand };
// Launchers may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_LAYOUT = { widthPx: 1024, markScale: 0.48 };
const SPLASH_LAYOUT = { widthPx: 1024, markScale: 1, sunColor: accent };
const IN_APP_LAYOUT = { ...SPLASH_LAYOUT, widthPx: MARK_WIDTH * 3, heightPx: MARK_HEIGHT * 3 };

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    widthPx: 1024,
    markScale: 0.7,
    ...COLORS_ON_BRAND,
    backgroundColor: brand,
  },
  { fileName: 'adaptive-icon.png', ...ADAPTIVE_LAYOUT, ...COLORS_ON_BRAND },
  { fileName: 'monochrome-icon.png', ...ADAPTIVE_LAYOUT, ...SILHOUETTE_COLORS },
  { fileName: 'notification-icon.png', widthPx: 96, markScale: 0.92, ...SILHOUETTE_COLORS },
  { fileName: 'splash.png', ...SPLASH_LAYOUT, horizonColor: lightTheme.colors.primary },
  { fileName: 'splash-dark.png', ...SPLASH_LAYOUT, horizonColor: darkTheme.colors.primary },
  { fileName: 'mark.png', ...IN_APP_LAYOUT, horizonColor: lightTheme.colors.primary },
  { fileName: 'mark-dark.png', ...IN_APP_LAYOUT, horizonColor: darkTheme.colors.primary },
];

function buildSvg(icon: IconDefinition): string {
  const { widthPx, heightPx = widthPx, markScale, sunColor, horizonColor } = icon;
  const width = MARK_WIDTH / markScale;
  const height = (width * heightPx) / widthPx;
  const viewBox = [(MARK_WIDTH - width) / 2, (MARK_HEIGHT - height) / 2, width, height];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}"
      viewBox="${viewBox.join(' ')}" stroke-linecap="round">
    <path d="M28 58a28 28 0 0 1 56 0z" fill="${sunColor}"/>
    <path d="M56 5v14M20 21l10 10M92 21l-10 10M5 52h13M94 52h13"
      stroke="${sunColor}" stroke-width="7"/>
    <path d="M12 70h88" stroke="${horizonColor}" stroke-width="8"/>
  </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(buildSvg(icon)));
  // Flattening also removes the alpha channel, which the App Store refuses in an app icon.
  if (icon.backgroundColor) image.flatten({ background: icon.backgroundColor });
  await image.png({ compressionLevel: 9 }).toFile(`assets/${icon.fileName}`);
  console.log(`Wrote assets/${icon.fileName}`);
}
