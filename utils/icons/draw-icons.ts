// Draws the app's icons: `npx tsx utils/icons/draw-icons.ts`. The pictures are committed.
import { chromium } from '@playwright/test';
import { logoStrokes } from '../../app/src/lib/theme/logo';
import { palettes } from '../../app/src/lib/theme/palette';
import { systemChromium } from '../../e2e/support/chromium';

const { chrome, onChrome } = palettes.light;

const mark = logoStrokes.map(({ d, width }) => `<path d="${d}" stroke-width="${width}"/>`).join('');

interface Picture {
  pixels: number;
  /** The width in the mark's units: the larger, the more margin. */
  span: number;
  /** The corner radius of an orange ground. Left out, the ground is see-through. */
  corner?: number;
}

const pictures: Record<string, Picture> = {
  icon: { pixels: 1024, span: 76, corner: 0 },
  // Android may mask all but a circle of 66 units in 108.
  'adaptive-icon': { pixels: 1024, span: 108 },
  // Android shows a splash icon through a circle too.
  'splash-icon': { pixels: 512, span: 66 },
  'notification-icon': { pixels: 96, span: 54 },
  favicon: { pixels: 48, span: 62, corner: 13 },
};

function svgOf({ span, corner }: Picture): string {
  const edge = -span / 2;
  const ground =
    corner === undefined
      ? ''
      : `<rect x="${edge}" y="${edge}" width="${span}" height="${span}" rx="${corner}" fill="${chrome}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${edge} ${edge} ${span} ${span}">${ground}<g fill="none" stroke="${onChrome}" stroke-linecap="round" stroke-linejoin="round">${mark}</g></svg>\n`;
}

const browser = await chromium.launch({ executablePath: systemChromium() });
for (const [name, picture] of Object.entries(pictures)) {
  const page = await browser.newPage({
    viewport: { width: picture.pixels, height: picture.pixels },
  });
  await page.setContent(`<body style="margin: 0">${svgOf(picture)}`);
  await page.screenshot({ path: `app/assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
