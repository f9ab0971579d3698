import { createCirclePath, createRectanglePath, createStarPath } from './svgPaths';

/** SVG path data in a box of about 100 × 100, centred on the origin. */
export interface Shape {
  outline: string;
  /** Dark lines drawn over the fill. */
  lines?: string;
}

const CIRCLE = createCirclePath(0, 0, 38);
const CLOUD =
  createRectanglePath(0, 12, 98, 40, 20) +
  createCirclePath(-10, -10, 25) +
  createCirclePath(19, -4, 18);

export const shapes = {
  post: {
    outline: createRectanglePath(0, 0, 74, 86, 13),
    lines: `${createCirclePath(-18, -23, 6)}M-2 -27H22M-2 -18H11M-23 26L-9 11L2 19L23 -1`,
  },
  heart: { outline: 'M0 38C-58 2-38-52 0-22C38-52 58 2 0 38Z' },
  magnifier: {
    outline: `${createCirclePath(-8, -8, 34)}M22 10L43 31A8.5 8.5 0 0 1 31 43L10 22Z`,
    lines: `${createCirclePath(-8, -8, 22)}M-20 -9A12 12 0 0 1 -9 -20`,
  },
  dumbbell: {
    outline: [
      createRectanglePath(0, 0, 108, 15, 6),
      createRectanglePath(-39, 0, 16, 42, 6),
      createRectanglePath(-26, 0, 17, 62, 7),
      createRectanglePath(26, 0, 17, 62, 7),
      createRectanglePath(39, 0, 16, 42, 6),
    ].join(''),
    lines: 'M-34 -13V13M34 -13V13M-10 2L-7 -2M-1.5 2L1.5 -2M7 2L10 -2',
  },
  chart: {
    outline: createRectanglePath(0, 0, 88, 76, 14),
    lines: 'M-29 20L-11 0L2 11L28 -19M12 -20H29V-3',
  },
  calendar: {
    outline:
      createRectanglePath(0, 4, 82, 74, 13) +
      createRectanglePath(-19, -34, 10, 20, 5) +
      createRectanglePath(19, -34, 10, 20, 5),
    lines: 'M-27 -14H27M-24 4H-18M-3 4H3M18 4H24M-24 22H-18M-3 22H3M15 22L20 27L28 17',
  },
  person: {
    outline: `${createCirclePath(0, -20, 23)}M-37 36C-37 -2 37 -2 37 36Q37 43 30 43H-30Q-37 43 -37 36Z`,
    lines: 'M-8 -26V-23M8 -26V-23M-8 -13Q0 -6 8 -13',
  },
  bell: {
    outline: `M-35 29Q-43 29 -38 21C-20 0 -38 -38 0 -38C38 -38 20 0 38 21Q43 29 35 29Z${createCirclePath(0, 32, 12)}${createCirclePath(0, -39, 6)}`,
    lines: 'M-22 18H22M-15 -8Q-15 -24 -3 -25',
  },
  camera: {
    outline: createRectanglePath(0, 6, 92, 64, 14) + createRectanglePath(0, -26, 38, 22, 8),
    lines: `${createCirclePath(0, 6, 18)}M-8 5A8 8 0 0 1 -1 -2M29 -12H32`,
  },
  clipboard: {
    outline: createRectanglePath(0, 4, 72, 82, 12) + createRectanglePath(0, -37, 32, 18, 7),
    lines: 'M-9 -32H9M-23 -10L-18 -5L-10 -15M1 -10H22M-23 8L-18 13L-10 3M1 8H22M-21 27H-13M1 27H14',
  },
  cloudSynced: { outline: CLOUD, lines: 'M-17 5L-5 17L17 -7' },
  cloudOffline: { outline: CLOUD, lines: 'M-12 -6L11 17M11 -6L-12 17' },
  lock: {
    outline: `${createRectanglePath(0, 17, 74, 56, 13)}M-27 -8V-18A27 27 0 0 1 27 -18V-8H15V-18A15 15 0 0 0 -15 -18V-8Z`,
    lines: `${createCirclePath(0, 11, 6)}M0 18V29`,
  },
  warning: {
    outline: 'M-9 -37Q0 -50 9 -37L45 26Q52 39 37 39H-37Q-52 39 -45 26Z',
    lines: 'M0 -15V10M0 23V24',
  },
  plus: { outline: CIRCLE, lines: 'M-17 0H17M0 -17V17' },
  check: { outline: CIRCLE, lines: 'M-17 1L-5 13L17 -12' },
  clock: { outline: CIRCLE, lines: 'M0 -20V2L15 11' },
  star: { outline: createStarPath(5, 48, 26) },
  bolt: { outline: 'M14 -48L8 -10H32L-14 48L-8 10H-32Z' },
  diamond: { outline: createStarPath(2, 42, 32) },
} as const satisfies Record<string, Shape>;
