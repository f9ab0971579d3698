import path from 'node:path';

import sharp from 'sharp';

import { PROJECT_DIRECTORY } from '../dev/stack/processes';
import { runScript } from './runScript';

const SCREENSHOT_NAMES = [
  'feed/Feed-loaded',
  'workouts/WorkoutDetail-shared-loaded',
  'sessions/SessionLogger-loaded',
  'sessions/SessionSummary-loaded',
  'progress/Progress-loaded',
];
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screens.png');

/** The browser has no safe area, so this padding keeps content out of the rounded corners. */
const INSETS = { top: 20, bottom: 12 };
const FRAME_WIDTH = 390;
const FRAME_HEIGHT = 844 + INSETS.top + INSETS.bottom;
const FRAME_GAP = 20;

const FRAME_RECT = `x="1" y="1" width="${FRAME_WIDTH - 2}" height="${FRAME_HEIGHT - 2}" rx="36"`;

function createRectSvg(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}"><rect ${FRAME_RECT} ${attributes}/></svg>`,
  );
}

function renderFrame(screenshotName: string): Promise<Buffer> {
  return sharp(path.join(PROJECT_DIRECTORY, 'screenshots', `${screenshotName}-${FRAME_WIDTH}.png`))
    .extend({ ...INSETS, extendWith: 'copy' })
    .composite([
      { input: createRectSvg('fill="black"'), blend: 'dest-in' },
      { input: createRectSvg('fill="none" stroke="#3A3A3E" stroke-width="2"') },
    ])
    .toBuffer();
}

runScript(async () => {
  const frames = await Promise.all(SCREENSHOT_NAMES.map(renderFrame));
  const width = frames.length * (FRAME_WIDTH + FRAME_GAP) - FRAME_GAP;
  await sharp({ create: { width, height: FRAME_HEIGHT, channels: 4, background: 'transparent' } })
    .composite(
      frames.map((input, index) => ({ input, top: 0, left: index * (FRAME_WIDTH + FRAME_GAP) })),
    )
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toFile(OUTPUT_PATH);
});
