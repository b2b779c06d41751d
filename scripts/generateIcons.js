// Renders the app's mark to the PNG files that app.json names. Run it after changing the mark.
import { launchChromium } from './browser/launchChromium.js';
import { LANDSCAPE_COLORS } from '../src/constants/artwork.js';
import { DARK_COLORS, LIGHT_COLORS } from '../src/constants/theme.js';
import { APP_MARK_VIEW_BOX, buildAppMarkPaths } from '../src/utils/runes/buildAppMarkPaths.js';

const NIGHT_SKY = `linear-gradient(${LANDSCAPE_COLORS.dark.skyTop}, ${LANDSCAPE_COLORS.dark.skyBottom})`;
// Android masks an adaptive icon to a circle two thirds as wide.
const MASKED_SCALE = 0.68;

const IMAGES = [
  { name: 'icon', color: DARK_COLORS.accent, scale: 1, background: NIGHT_SKY },
  { name: 'adaptive-foreground', color: DARK_COLORS.accent, scale: MASKED_SCALE },
  { name: 'adaptive-monochrome', color: 'white', scale: MASKED_SCALE },
  { name: 'notification', color: 'white', scale: 1.15, size: 96, isSimplified: true },
  { name: 'splash-dark', color: DARK_COLORS.accent, scale: 1 },
  { name: 'splash-light', color: LIGHT_COLORS.accent, scale: 1 },
];

function buildImageHtml({ color, scale, isSimplified, background = 'none' }) {
  const paths = buildAppMarkPaths({ isSimplified }).map(
    ({ path, strokeWidth }) => `<path d="${path}" stroke-width="${strokeWidth}"/>`,
  );
  return `<body style="margin: 0; height: 100vh; overflow: hidden; background: ${background}">
    <svg viewBox="${APP_MARK_VIEW_BOX}" style="scale: ${scale}" fill="none" stroke="${color}"
      stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg></body>`;
}

const browser = await launchChromium();
for (const { name, size = 1024, ...image } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(buildImageHtml(image));
  await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: !image.background });
}
await browser.close();
