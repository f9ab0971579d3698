import type { Slug } from 'react-native-body-highlighter';
// The package's entry point requires React Native; these modules hold only its path data.
import { bodyBack } from 'react-native-body-highlighter/dist/assets/bodyBack';
import { bodyFront } from 'react-native-body-highlighter/dist/assets/bodyFront';

import type { MuscleGroup } from '../../src/api/generated';
import { colors } from '../../src/theme/colors';
import type { Artwork } from './artwork';
import { MUSCLE_SLUGS } from './muscleSlugs';

// Sizes are three times the largest size in points.
const MAP = { sizePx: 480, viewBox: '0 0 1448 1448' };
const THUMBNAIL_SIZE_PX = 192;

/** The x coordinates of the centre lines of the two figures. */
const FRONT_X = 364;
const BACK_X = 1084;

const THUMBNAIL_CROPS: Record<MuscleGroup, { x: number; y: number; size: number }> = {
  chest: { x: FRONT_X, y: 410, size: 400 },
  back: { x: BACK_X, y: 450, size: 420 },
  lower_back: { x: BACK_X, y: 560, size: 360 },
  traps: { x: BACK_X, y: 370, size: 400 },
  shoulders: { x: FRONT_X, y: 390, size: 420 },
  biceps: { x: FRONT_X - 120, y: 425, size: 280 },
  triceps: { x: BACK_X + 120, y: 435, size: 300 },
  forearms: { x: FRONT_X - 150, y: 600, size: 380 },
  core: { x: FRONT_X, y: 555, size: 380 },
  glutes: { x: BACK_X, y: 700, size: 340 },
  quadriceps: { x: FRONT_X, y: 820, size: 370 },
  hamstrings: { x: BACK_X, y: 870, size: 400 },
  adductors: { x: FRONT_X, y: 790, size: 360 },
  calves: { x: BACK_X, y: 1130, size: 380 },
  neck: { x: FRONT_X, y: 260, size: 300 },
  full_body: { x: FRONT_X, y: 490, size: 810 },
  cardio: { x: FRONT_X, y: 410, size: 400 },
};

const HEART = `
  <g transform="translate(${FRONT_X} 400) scale(2.9)" stroke="${colors.surface}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M0 38C-62 0-36-52 0-22C36-52 62 0 0 38Z" fill="${colors.accent}"/>
    <path d="M-24 1H-12L-6-10L3 14L9 1H24" fill="none"/>
  </g>`;

const BODY_PARTS = [...bodyFront, ...bodyBack];

function drawBodyParts(color: string, isIncluded: (slug: Slug) => boolean): string {
  return BODY_PARTS.filter(({ slug }) => slug && isIncluded(slug))
    .flatMap(({ path }) => Object.values(path ?? {}).flat())
    .map((pathData) => `<path d="${pathData}" fill="${color}"/>`)
    .join('');
}

function drawBody(): string {
  const muscleSlugs = Object.values(MUSCLE_SLUGS).flat();
  return (
    drawBodyParts(colors.muscleInactive, (slug) => muscleSlugs.includes(slug)) +
    drawBodyParts(colors.bodyNeutral, (slug) => !muscleSlugs.includes(slug))
  );
}

function drawMuscleGroup(muscleGroup: MuscleGroup): string {
  return drawBodyParts(colors.accent, (slug) => MUSCLE_SLUGS[muscleGroup].includes(slug));
}

function createLayer(muscleGroup: MuscleGroup): Artwork {
  return {
    ...MAP,
    path: `muscles/layers/${muscleGroup}.png`,
    content: drawMuscleGroup(muscleGroup),
  };
}

function createThumbnail(muscleGroup: MuscleGroup): Artwork {
  const { x, y, size } = THUMBNAIL_CROPS[muscleGroup];
  return {
    path: `muscles/thumbnails/${muscleGroup}.png`,
    sizePx: THUMBNAIL_SIZE_PX,
    viewBox: `${x - size / 2} ${y - size / 2} ${size} ${size}`,
    content: drawBody() + (muscleGroup === 'cardio' ? HEART : drawMuscleGroup(muscleGroup)),
  };
}

export function createMuscleImages(): Artwork[] {
  // Object.keys widens the keys of a Record to string.
  const muscleGroups = Object.keys(MUSCLE_SLUGS) as MuscleGroup[];
  return [
    { ...MAP, path: 'muscles/body.png', content: drawBody() },
    ...muscleGroups.map(createLayer),
    ...muscleGroups.map(createThumbnail),
  ];
}
