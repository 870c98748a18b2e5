/** Draws the app icons from the emblem. */
import { chromium } from '@playwright/test';

import { LOGO } from '@/theme/logo';

import { launchOptions } from '../e2e/support/browser';

const { colours } = LOGO;

/** `corner` is null for no background. `zoom` keeps the emblem inside a launcher's mask. */
const ICONS = {
  'assets/icon.png': { size: 1024, corner: 0, zoom: 1 },
  'assets/adaptive-icon.png': { size: 1024, corner: null, zoom: 0.64 },
  'assets/splash.png': { size: 512, corner: 22, zoom: 1 },
  'assets/favicon.png': { size: 48, corner: 22, zoom: 1 },
  'public/icon-192.png': { size: 192, corner: 0, zoom: 1 },
  'public/icon-512.png': { size: 512, corner: 0, zoom: 0.85 },
};

const shape = (tag, attributes) =>
  `<${tag} ${Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ')}/>`;

async function main() {
  const browser = await chromium.launch(launchOptions);
  for (const [path, { size, corner, zoom }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
      ${corner === null ? '' : shape('rect', { width: 100, height: 100, rx: corner, fill: colours.square })}
      <g transform="translate(50 50) scale(${zoom}) translate(-50 -50)">
        ${shape('circle', { ...LOGO.sun, fill: colours.sun })}
        ${LOGO.bars.map((bar) => shape('rect', { ...bar, fill: colours.bars })).join('')}
      </g></svg>`);
    await page.screenshot({ path, omitBackground: corner !== 0 });
  }
  await browser.close();
}

void main();
