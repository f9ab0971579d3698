import { Resvg } from '@resvg/resvg-js';

import { createSeriesPaths } from '../../src/components/charts/chartGeometry';
import { knurlMarkPaths } from '../../src/components/illustrations/knurlMarkPaths';
import type { CardContent } from '../../src/features/graphSharing/cardContent';
import {
  BASELINE_Y,
  CARD_PADDING,
  CARD_SIZE,
  IMAGE_SIZE_PIXELS,
  LATTICE_DIAMONDS,
} from '../../src/features/graphSharing/cardGeometry';
import { colors } from '../../src/theme/colors';

const FONT_FILES = [
  require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
];
const LEFT = CARD_PADDING;
const RIGHT = CARD_SIZE - CARD_PADDING;

function createRenderer(content: string): Resvg {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CARD_SIZE} ${CARD_SIZE}"
    font-family="Poppins" font-weight="600" fill="${colors.text}">${content}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: IMAGE_SIZE_PIXELS },
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
  });
}

function measureTextWidth(text: string, fontSize: number): number {
  return createRenderer(`<text font-size="${fontSize}">${text}</text>`).getBBox()?.width ?? 0;
}

function drawBackground(): string {
  const diamonds = LATTICE_DIAMONDS.map(
    ({ path, opacity }) => `<path d="${path}" opacity="${opacity}"/>`,
  );
  return `<linearGradient id="background" x1="1" y1="0" x2="0.3" y2="0.9">
      <stop stop-color="${colors.accent}" stop-opacity="0.34"/>
      <stop offset="1" stop-color="${colors.accent}" stop-opacity="0.02"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${colors.background}"/>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <g fill="${colors.accent}">${diamonds.join('')}</g>`;
}

function drawSeries({ positions, title }: CardContent): string {
  const paths = createSeriesPaths(positions, BASELINE_Y);
  const last = positions.at(-1);
  if (!paths || !last) {
    throw new Error(`The graph of ${title} needs at least 2 points, got ${positions.length}`);
  }
  return `<linearGradient id="area" x2="0" y2="1">
      <stop stop-color="${colors.accent}" stop-opacity="0.32"/>
      <stop offset="1" stop-color="${colors.accent}" stop-opacity="0"/>
    </linearGradient>
    <path d="M${LEFT} ${BASELINE_Y}H${RIGHT}" stroke="${colors.border}"/>
    <path d="${paths.area}" fill="url(#area)"/>
    <circle cx="${last.x}" cy="${last.y}" r="10" fill="${colors.accent}" opacity="0.22"/>
    <g stroke="${colors.accent}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
      <path d="${paths.line}" fill="none"/>
      <circle cx="${last.x}" cy="${last.y}" r="4.5" stroke-width="2.5"/>
    </g>`;
}

function drawLabels(content: CardContent): string {
  const badgeX = LEFT + measureTextWidth(content.valueText, 42) + 16;
  const badgeWidth = measureTextWidth(content.gainText, 14) + 26;
  return `<text x="${LEFT}" y="41" font-size="18">${content.title}</text>
    <text x="${LEFT}" y="114" font-size="42">${content.valueText}</text>
    <rect x="${badgeX}" y="85" width="${badgeWidth}" height="28" rx="14" fill="${colors.gainMuted}"/>
    <text x="${badgeX + 12}" y="104" font-size="14" fill="${colors.gain}">${content.gainText}</text>
    <g transform="translate(${LEFT} 313.5) scale(0.24)">
      <path d="${knurlMarkPaths.base}"/>
      <path d="${knurlMarkPaths.highlight}" fill="${colors.accent}"/>
    </g>
    <text x="${LEFT + 28}" y="332" font-size="18">Knurl</text>
    <g font-weight="400" font-size="12" fill="${colors.textSecondary}">
      <text x="${LEFT}" y="62" font-size="13.5">${content.subtitle}</text>
      <text x="${LEFT}" y="297">${content.startText}</text>
      <text x="${RIGHT}" y="297" text-anchor="end">${content.endText}</text>
      <text x="${RIGHT}" y="330" text-anchor="end" font-size="14">${content.authorText}</text>
    </g>`;
}

/** Approximates the app's GraphCard, which cannot be captured in Node. */
export function renderGraphCard(content: CardContent): Buffer {
  return createRenderer(drawBackground() + drawSeries(content) + drawLabels(content))
    .render()
    .asPng();
}
