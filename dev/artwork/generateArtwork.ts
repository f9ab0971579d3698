// Renders the app icons and the muscle images into assets/. Run with `npm run generate:artwork`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

import { runScript } from '../../scripts/runScript';
import { createAppIcons } from './appIcons';
import type { Artwork } from './artwork';
import { createMuscleImages } from './muscleImages';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../assets');

function renderPng({ sizePx, viewBox, content }: Artwork): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

/** Lossless if `png` has at most 256 colours, as each muscle image does. */
function convertToPalettePng(png: Buffer): Promise<Buffer> {
  return sharp(png).png({ palette: true, dither: 0, compressionLevel: 9, effort: 10 }).toBuffer();
}

function writeAsset(relativePath: string, png: Buffer): void {
  const outputPath = resolve(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
}

runScript(async () => {
  for (const icon of createAppIcons()) {
    writeAsset(icon.path, renderPng(icon));
  }
  for (const image of createMuscleImages()) {
    writeAsset(image.path, await convertToPalettePng(renderPng(image)));
  }
});
