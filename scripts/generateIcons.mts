import sharp from 'sharp';

import { BRAND_MARK } from '../src/constants/brandMark';
import { darkTheme, lightTheme } from '../src/constants/theme';

interface IconDefinition {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  sunColor: string;
  horizonColor: string;
  backgroundColor?: string;
}

const { accent, brand, onBrand } = lightTheme.colors;
const COLORS_ON_BRAND = { sunColor: accent, horizonColor: onBrand };
// Android reads only the alpha channel of a notification icon and of a themed icon.
const SILHOUETTE_COLORS = { sunColor: onBrand, horizonColor: onBrand };
// Launchers may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_LAYOUT = { sizePx: 1024, markScale: 0.48 };
const SPLASH_LAYOUT = { sizePx: 1024, markScale: 1, sunColor: accent };

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.7,
    ...COLORS_ON_BRAND,
    backgroundColor: brand,
  },
  { fileName: 'adaptive-icon.png', ...ADAPTIVE_LAYOUT, ...COLORS_ON_BRAND },
  { fileName: 'monochrome-icon.png', ...ADAPTIVE_LAYOUT, ...SILHOUETTE_COLORS },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.92, ...SILHOUETTE_COLORS },
  { fileName: 'splash.png', ...SPLASH_LAYOUT, horizonColor: lightTheme.colors.primary },
  { fileName: 'splash-dark.png', ...SPLASH_LAYOUT, horizonColor: darkTheme.colors.primary },
];

function buildSvg({ sizePx, markScale, sunColor, horizonColor }: IconDefinition): string {
  const side = BRAND_MARK.width / markScale;
  const viewBox = [(BRAND_MARK.width - side) / 2, (BRAND_MARK.height - side) / 2, side, side];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${viewBox.join(' ')}" stroke-linecap="round">
    <path d="${BRAND_MARK.sunPath}" fill="${sunColor}"/>
    <path d="${BRAND_MARK.raysPath}" stroke="${sunColor}"
      stroke-width="${BRAND_MARK.raysStrokeWidth}"/>
    <path d="${BRAND_MARK.horizonPath}" stroke="${horizonColor}"
      stroke-width="${BRAND_MARK.horizonStrokeWidth}"/>
  </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(buildSvg(icon)));
  // Flattening also removes the alpha channel, which the App Store refuses in an app icon.
  if (icon.backgroundColor) image.flatten({ background: icon.backgroundColor });
  await image.png({ compressionLevel: 9 }).toFile(`assets/${icon.fileName}`);
  console.log(`Wrote assets/${icon.fileName}`);
}
