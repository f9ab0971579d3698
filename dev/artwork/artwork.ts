/** The source of one square PNG file. */
export interface Artwork {
  /** Relative to the assets directory. */
  path: string;
  sizePx: number;
  viewBox: string;
  /** The children of the root SVG element. */
  content: string;
}
