import { knurlMarkPaths } from '../../src/components/illustrations/knurlMarkPaths';
import { colors } from '../../src/theme/colors';
import type { Artwork } from './artwork';

const VIEW_BOX = '0 0 100 100';

const BACKGROUND = `
  <linearGradient id="gradient" x2="0" y2="1">
    <stop stop-color="${colors.accent}" stop-opacity="0.34"/>
    <stop offset="0.85" stop-color="${colors.accent}" stop-opacity="0"/>
  </linearGradient>
  <rect width="100" height="100" fill="${colors.background}"/>
  <rect width="100" height="100" fill="url(#gradient)"/>`;

const WEIGHT_PLATE = `
  <rect width="100" height="100" fill="${colors.accent}"/>
  <circle cx="50" cy="50" r="39" fill="${colors.surface}"/>`;

function drawMark(scale: number, highlightColor: string): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${knurlMarkPaths.base}" fill="${colors.primary}"/>
      <path d="${knurlMarkPaths.highlight}" fill="${highlightColor}"/>
    </g>`;
}

export function createAppIcons(): Artwork[] {
  return [
    { path: 'icon.png', sizePx: 1024, content: BACKGROUND + drawMark(0.7, colors.accent) },
    // Android may crop an adaptive icon to a circle of 61% of its width.
    { path: 'adaptive-icon.png', sizePx: 1024, content: drawMark(0.52, colors.accent) },
    // watchOS crops an icon to a circle, and shows it on black.
    { path: 'watch-icon.png', sizePx: 1024, content: WEIGHT_PLATE + drawMark(0.56, colors.accent) },
    { path: 'splash-icon.png', sizePx: 1024, content: drawMark(0.9, colors.accent) },
    // Android uses only the alpha channel of a notification icon.
    { path: 'notification-icon.png', sizePx: 96, content: drawMark(0.92, colors.primary) },
  ].map((icon) => ({ ...icon, viewBox: VIEW_BOX }));
}
