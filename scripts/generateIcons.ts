import { readFileSync } from 'node:fs';

import { lightColors } from '../styles/colors';
import { launchChromium } from '../test/e2e/startPreviewBrowser';

type IconSpec = {
  fileName: string;
  sizePixels: number;
  /** The side of the mark's view box as a fraction of the image's side. */
  markScale: number;
  backgroundRadius?: string;
  isMonochrome?: boolean;
};

// An adaptive icon's mask keeps only the central two thirds.
const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    markScale: 1,
    backgroundRadius: '0',
  },
  {
    fileName: 'splash-icon.png',
    sizePixels: 512,
    markScale: 1,
    backgroundRadius: '22%',
  },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: 0.64 },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePixels: 1024,
    markScale: 0.64,
    isMonochrome: true,
  },
  {
    fileName: 'notification-icon.png',
    sizePixels: 96,
    markScale: 1.3,
    isMonochrome: true,
  },
];

function createHtml(
  mark: string,
  { markScale, backgroundRadius, isMonochrome }: IconSpec,
): string {
  const background = backgroundRadius
    ? `background: ${lightColors.primary}; border-radius: ${backgroundRadius};`
    : '';
  return `<style>
    body { margin: 0; overflow: hidden; }
    div { height: 100vh; ${background} }
    svg { display: block; scale: ${markScale}; }
    ${isMonochrome ? '.overtime { stroke: white; }' : ''}
  </style><div>${mark}</div>`;
}

async function generateIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await launchChromium();
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({
        viewport: { width: icon.sizePixels, height: icon.sizePixels },
      });
      await page.setContent(createHtml(mark, icon));
      await page.screenshot({
        path: `assets/${icon.fileName}`,
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
