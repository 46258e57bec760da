// Renders the PNGs of the iOS asset catalogs from src/assets/logo.json.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from './chromium.mjs';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const APP_CATALOG = 'ios/Doorby/Assets.xcassets';
const WIDGET_CATALOG = 'ios/DoorbyWidget/Assets.xcassets';

const ACCENT_COLOR = '#1344FF';
const DARK_ACCENT_COLOR = '#93AAFF';
const APP_ICON_SIZE_PX = 1024;
const DISPLAY_SCALES = [2, 3];

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const logo = JSON.parse(
  readFileSync(path.join(PROJECT_ROOT, 'src/assets/logo.json'), 'utf8'),
);

/** The hands and the handle are transparent, so they show the background. */
function drawDoor(color) {
  return `
    <mask id="details">
      <rect width="${logo.size}" height="${logo.size}" fill="white" />
      <path d="${logo.handsPath}" fill="none" stroke="black"
        stroke-width="${logo.handsStrokeWidth}"
        stroke-linecap="round" stroke-linejoin="round" />
      <path d="${logo.handlePath}" fill="black" />
    </mask>
    <path id="door" d="${logo.doorPath}" fill="${color}" mask="url(#details)" />`;
}

function drawLogo(backgroundColor, cornerRadius) {
  return `
    <rect width="${logo.size}" height="${logo.size}" rx="${cornerRadius}"
      fill="${backgroundColor}" />
    ${drawDoor('white')}`;
}

// iOS applies its own corner mask, and its own background to the dark variant.
const appIcons = [
  { name: 'AppIcon', shapes: drawLogo(ACCENT_COLOR, 0), isOpaque: true },
  { name: 'AppIconDark', shapes: drawDoor(DARK_ACCENT_COLOR), isOpaque: false },
  { name: 'AppIconTinted', shapes: drawLogo('black', 0), isOpaque: true },
].map(({ name, shapes, isOpaque }) => ({
  file: `${APP_CATALOG}/AppIcon.appiconset/${name}.png`,
  sizePx: APP_ICON_SIZE_PX,
  shapes,
  isOpaque,
}));

const launchLogos = DISPLAY_SCALES.map(scale => ({
  file: `${APP_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  sizePx: logo.size * scale,
  shapes: drawLogo(ACCENT_COLOR, logo.cornerRadius),
}));

const widgetLogos = DISPLAY_SCALES.map(scale => ({
  file: `${WIDGET_CATALOG}/LogoMark.imageset/LogoMark@${scale}x.png`,
  sizePx: logo.size * scale,
  shapes: drawDoor('black'),
  cropSelector: '#door',
}));

async function writeImage(
  page,
  { file, sizePx, shapes, isOpaque = false, cropSelector = 'svg' },
) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <body style="margin: 0">
      <svg viewBox="0 0 ${logo.size} ${logo.size}" style="display: block">
        ${shapes}
      </svg>
    </body>`);
  const png = await page
    .locator(cropSelector)
    .screenshot({ omitBackground: !isOpaque });

  // App Store Connect rejects an app icon that has an alpha channel.
  const colorType = png[PNG_COLOR_TYPE_OFFSET];
  if (isOpaque && colorType !== PNG_COLOR_TYPE_RGB) {
    throw new Error(
      `${file} must have colorType=${PNG_COLOR_TYPE_RGB}, got ${colorType}`,
    );
  }
  writeFileSync(path.join(PROJECT_ROOT, file), png);
  console.log(`Wrote ${file}`);
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const image of [...appIcons, ...launchLogos, ...widgetLogos]) {
    await writeImage(page, image);
  }
} finally {
  await browser.close();
}
