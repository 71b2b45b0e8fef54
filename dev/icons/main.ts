// Draws the pictures in assets/ from the mark. Run `npm run icons` after changing it.
import path from 'node:path';

import { markThreads, markViewBox, THREAD_RADIUS } from '../../constants/mark';
import { palette } from '../../constants/theme';
import { launchBrowser } from '../screenshots/browser';

interface Picture {
  file: string;
  pixels: number;
  margin: number;
  background?: string;
  /** One colour for every thread. */
  ink?: string;
}

// Android cuts the adaptive icon and the splash picture to a circle, hence their wide margins.
const pictures: Picture[] = [
  { file: 'icon.png', pixels: 1024, margin: 30, background: palette.primary },
  { file: 'adaptive-icon.png', pixels: 1024, margin: 66 },
  { file: 'splash.png', pixels: 1024, margin: 20 },
  { file: 'notification-icon.png', pixels: 96, margin: 10, ink: palette.onPrimary },
];

const pageOf = ({ margin, background = palette.clear, ink }: Picture) => {
  const threads = markThreads.map(
    ({ x, y, width, height, fill }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${THREAD_RADIUS}" fill="${ink ?? fill}"/>`,
  );
  return `<body style="margin: 0; background: ${background}">
    <svg viewBox="${markViewBox(margin)}" style="display: block">${threads.join('')}</svg>
  </body>`;
};

const drawPictures = async () => {
  const browser = await launchBrowser();
  try {
    for (const picture of pictures) {
      const page = await browser.newPage({
        viewport: { width: picture.pixels, height: picture.pixels },
      });
      await page.setContent(pageOf(picture));
      await page.screenshot({
        path: path.join('assets', picture.file),
        omitBackground: !picture.background,
      });
    }
  } finally {
    await browser.close();
  }
};

void drawPictures();
