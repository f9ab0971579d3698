// Renders the app icons and the muscle images into assets/. Run with `npm run generate:artwork`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { createAppIcons } from './appIcons';
import { createMuscleImages } from './muscleImages';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../assets');

for (const { path, sizePx, viewBox, content } of [...createAppIcons(), ...createMuscleImages()]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
  const outputPath = resolve(OUTPUT_DIRECTORY, path);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
}
