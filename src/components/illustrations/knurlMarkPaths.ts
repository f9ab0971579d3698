const HALF_WIDTH = 11.5;
const HALF_HEIGHT = 14;
const COLUMN_PITCH = 14.4;
const ROW_PITCH = 17.5;

function createDiamondPath([column, row]: readonly [number, number]): string {
  const x = 50 + column * COLUMN_PITCH;
  const y = 50 + row * ROW_PITCH;
  return `M${x} ${y - HALF_HEIGHT}L${x + HALF_WIDTH} ${y}L${x} ${y + HALF_HEIGHT}L${x - HALF_WIDTH} ${y}Z`;
}

// prettier-ignore
const BASE_CELLS = [
       [-1, -1], [1, -1],
  [-2, 0],  [0, 0],  [2, 0],
       [-1, 1],  [1, 1],
            [0, 2],
] as const;

/** SVG path data of the mark in a 100 × 100 box. The app icons are rendered from the same paths. */
export const knurlMarkPaths = {
  base: BASE_CELLS.map(createDiamondPath).join(''),
  highlight: createDiamondPath([0, -2]),
};
