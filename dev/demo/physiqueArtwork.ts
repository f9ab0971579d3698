import { Resvg } from '@resvg/resvg-js';

export interface Appearance {
  wall: string;
  skin: string;
  hair: string;
  shorts: string;
}

const ROOM = `
  <rect y="108" width="100" height="17" fill="#3B3760"/>
  <path d="M22 108V40a28 28 0 0 1 56 0v68z" fill="#FFFFFF" opacity="0.4"/>
  <g fill="#1F7A6B">
    <path d="M10 98C2 92 1 82 3 76c6 5 8 14 7 22z"/>
    <path d="M10 98c-3-10-2-22 2-29 4 9 2 21-2 29z"/>
    <path d="M10 98c1-8 5-14 10-17 0 8-4 14-10 17z"/>
  </g>
  <path d="M4 97h12l-1.5 15h-9z" fill="#FFFFFF"/>
  <path d="M85 106v-4a3 3 0 0 1 3-3h2a3 3 0 0 1 3 3v4" fill="none" stroke="#1C1C1E" stroke-width="1.8"/>
  <circle cx="89" cy="109" r="6" fill="#1C1C1E"/>
  <ellipse cx="50" cy="117.5" rx="19" ry="2.4" opacity="0.25"/>`;

/** Draws the right half of a standing lifter whose centre line is at x = 0. */
function drawBodyHalf({ skin, shorts }: Appearance, muscularity: number): string {
  const shoulder = 10.5 + 2.4 * muscularity;
  const waist = 12.2 - 4.2 * muscularity;
  const hip = 11 - 2 * muscularity;
  const elbow = shoulder + 5;
  return `
    <g fill="none" stroke="${skin}" stroke-linecap="round">
      <path d="M5.6 76L7 93" stroke-width="${8 + muscularity}"/>
      <path d="M7 93L7.6 103" stroke-width="7"/>
      <path d="M7.6 103L7.8 113" stroke-width="5"/>
      <path d="M${shoulder} 37L${elbow} 51" stroke-width="${5.6 + 1.8 * muscularity}"/>
      <path d="M${elbow} 51l1 17" stroke-width="${4.6 + 0.6 * muscularity}"/>
    </g>
    <g fill="${skin}">
      <circle cx="${elbow + 1}" cy="69.5" r="2.9"/>
      <circle cx="${shoulder}" cy="37.4" r="${3.2 + 1.4 * muscularity}"/>
      <path d="M-0.2 26H3.2V30L${shoulder} ${34.2 - 1.4 * muscularity}V45C${shoulder - 1} 51 ${waist} 54 ${waist} 60L${hip} 67H-0.2z"/>
    </g>
    <g fill="none" stroke="#5A3320" stroke-width="0.55" stroke-linecap="round">
      <path d="M0 38v4.5q5 4 9.4 0" opacity="${0.12 + 0.25 * muscularity}"/>
      <path d="M0 47v12M1 50.5h3M1 54.5h3M1 58.5h2.6" opacity="${0.34 * muscularity ** 2}"/>
    </g>
    <path d="M-0.2 65.5H${hip + 0.3}L12 83H1.2L-0.2 76z" fill="${shorts}"/>
    <path d="M4.8 112.5h5.6l3 3.4q0.4 1.6-1.2 1.6H4.8z" fill="#FFFFFF"/>`;
}

/** Draws a progress picture in 4:5 format. `muscularity` is in [0, 1]. */
export function renderPhysique(appearance: Appearance, muscularity: number): Buffer {
  const bodyHalf = drawBodyHalf(appearance, muscularity);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="800" viewBox="0 0 100 125">
    <rect width="100" height="125" fill="${appearance.wall}"/>
    ${ROOM}
    <g transform="translate(50)">
      ${bodyHalf}
      <g transform="scale(-1 1)">${bodyHalf}</g>
      <path d="M-3.2 27h6.4v2q-3.2 2.6-6.4 0z" opacity="0.14"/>
      <rect x="-7" y="11" width="14" height="12" rx="5.5" fill="${appearance.hair}"/>
      <ellipse cy="21.5" rx="6" ry="7" fill="${appearance.skin}"/>
      <g fill="#1C1C1E"><circle cx="-2.3" cy="20.8" r="0.7"/><circle cx="2.3" cy="20.8" r="0.7"/></g>
      <path d="M-2 24.5q2 ${0.6 + 1.8 * muscularity} 4 0" fill="none" stroke="#1C1C1E" stroke-width="0.5" stroke-linecap="round"/>
    </g>
  </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
