// Redraws the committed icons: `tsx scripts/draw-icons.mts PATH_TO_CHROMIUM`, from apps/app.
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';

/** Three shifts on a planning board. `scale` shrinks them into a launcher's safe zone. */
function drawIcon(cornerRadius: number, scale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-14 -14 28 28">
  <rect x="-14" y="-14" width="28" height="28" rx="${cornerRadius}" fill="#2745D6"/>
  <path d="M-6 -5.5H2M-2 0H6M-6 5.5H0" transform="scale(${scale})" stroke="#fff" stroke-width="3.4" stroke-linecap="round"/>
</svg>
`;
}

const rounded = drawIcon(8, 1);
const PICTURES = [
  { path: 'assets/icon.png', size: 1024, svg: drawIcon(0, 1) },
  { path: 'public/icons/icon-192.png', size: 192, svg: rounded },
  { path: 'public/icons/icon-512.png', size: 512, svg: rounded },
  { path: 'public/icons/maskable-512.png', size: 512, svg: drawIcon(0, 0.8) },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { path, size, svg } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
await writeFile('public/icons/icon.svg', rounded);
