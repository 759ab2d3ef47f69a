// Renders mark.svg to the PNG files in assets/.
// Usage: node assets/source/renderIcons.js <path of the Chromium executable>
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const GREEN = '#0B5D51';
const GOLD = '#FFE9A8';
const WHITE = '#FFFFFF';

/** Android masks an adaptive icon to its central 61%, so `markSize` stays below that. */
const ICONS = [
  { name: 'icon', size: 1024, markSize: 720, color: GOLD, background: GREEN },
  { name: 'adaptive-icon', size: 1024, markSize: 500, color: GOLD },
  { name: 'monochrome-icon', size: 1024, markSize: 500, color: WHITE },
  { name: 'notification-icon', size: 96, markSize: 88, color: WHITE },
  { name: 'splash-icon', size: 512, markSize: 512, color: GREEN },
  { name: 'favicon', size: 48, markSize: 42, color: GOLD, background: GREEN },
];

async function renderIcons(executablePath) {
  const mark = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const { name, size, markSize, color, background = 'transparent' } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(mark);
    await page.addStyleTag({
      content: `
        body { display: grid; place-items: center; margin: 0; background: ${background}; }
        svg { width: ${markSize}px; color: ${color}; }`,
    });
    await page.screenshot({ path: path.join(__dirname, `../${name}.png`), omitBackground: true });
  }
  await browser.close();
}

renderIcons(process.argv[2]);
