import type { PlotArea } from '../../components/charts/chartGeometry';

/** The width and height of a shared image. */
export const IMAGE_SIZE_PIXELS = 1080;

/** The width and height of the card in design units, which every length below is given in. */
export const CARD_SIZE = 360;
export const CARD_PADDING = 22;
export const PLOT_AREA: PlotArea = { left: CARD_PADDING, right: 332, top: 162, bottom: 262 };
/** The bottom of the gradient below the line. */
export const BASELINE_Y = 280;

const LATTICE_ROW_COUNT = 10;
const LATTICE_COLUMN_COUNT = 7;
const COLUMN_PITCH = 26;
const ROW_PITCH = 16;
const MAX_LATTICE_OPACITY = 0.2;
const LATTICE_RADIUS = 160;

/** SVG paths of the diamonds in the top right corner. They fade with their distance from it. */
export const LATTICE_DIAMONDS = Array.from({ length: LATTICE_ROW_COUNT }).flatMap((_row, row) =>
  Array.from({ length: LATTICE_COLUMN_COUNT }, (_column, column) => {
    const offsetX = (column + (row % 2) / 2) * COLUMN_PITCH;
    const y = row * ROW_PITCH;
    return {
      path: `M${CARD_SIZE - offsetX} ${y - 12}l10 12-10 12-10-12Z`,
      opacity: MAX_LATTICE_OPACITY * (1 - Math.hypot(offsetX, y) / LATTICE_RADIUS),
    };
  }).filter(({ opacity }) => opacity > 0),
);
