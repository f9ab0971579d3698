import { Resvg } from '@resvg/resvg-js';

type Point = readonly [x: number, y: number];

const HAIR_SHAPES = {
  short: '<rect x="32" y="20" width="36" height="30" rx="14"/>',
  curly: '<circle cx="50" cy="37" r="26"/>',
  bun: '<circle cx="50" cy="17" r="9"/><circle cx="50" cy="41" r="19.5"/>',
  long: '<rect x="28" y="21" width="44" height="62" rx="22"/>',
  shaved: '',
};

export interface Portrait {
  background: string;
  skin: string;
  hair: string;
  hairStyle: keyof typeof HAIR_SHAPES;
  shirt: string;
  hasBeard?: boolean;
}

/** The joints of a lifter seen from the side, in a view box of 100 by 100. */
const SQUAT_POSES = {
  bottom: { knee: [59, 71], hip: [40, 72], shoulder: [51, 50], head: [57, 42] },
  halfway: { knee: [57, 70], hip: [42, 60], shoulder: [51, 37], head: [56, 29] },
  top: { knee: [51, 69], hip: [49, 51], shoulder: [51, 26], head: [54, 17] },
} satisfies Record<string, Record<string, Point>>;

function renderPng(content: string, sizePx: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const fitTo = { mode: 'width', value: sizePx } as const;
  return new Resvg(svg, { fitTo, font: { loadSystemFonts: false } }).render().asPng();
}

function drawLine(points: Point[], color: string, width: number): string {
  return `<polyline points="${points.join(' ')}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function renderPortrait(portrait: Portrait): Buffer {
  const { background, skin, hair, hairStyle, shirt, hasBeard } = portrait;
  const beard = `<path d="M35 47q1 19 15 19t15-19q-5 5-15 4q-10 1-15-4z" fill="${hair}"/>`;
  return renderPng(
    `<rect width="100" height="100" fill="${background}"/>
    <g fill="${hair}">${HAIR_SHAPES[hairStyle]}</g>
    <ellipse cx="50" cy="102" rx="38" ry="31" fill="${shirt}"/>
    <rect x="42" y="54" width="16" height="26" rx="8" fill="${skin}"/>
    <path d="M42 60h16v4q-8 7-16 0z" opacity="0.14"/>
    <ellipse cx="50" cy="46" rx="15.5" ry="18" fill="${skin}"/>
    ${hasBeard ? beard : ''}
    <g fill="#1C1C1E"><circle cx="44" cy="44" r="1.7"/><circle cx="56" cy="44" r="1.7"/></g>
    <path d="M45 54h10q-1 4.5-5 4.5t-5-4.5z" fill="#FFFFFF"/>`,
    256,
  );
}

/** Draws one phase of a squat in a rack. */
export function renderSquat(phase: keyof typeof SQUAT_POSES, sizePx: number = 720): Buffer {
  const { knee, hip, shoulder, head } = SQUAT_POSES[phase];
  const ankle: Point = [48, 86];
  const [barX, barY] = [shoulder[0] - 3, shoulder[1] + 1];
  return renderPng(
    `<rect width="100" height="100" fill="#DCD8F7"/>
    <circle cx="50" cy="50" r="40" fill="#ECEAFC"/>
    <rect y="89" width="100" height="11" fill="#3B3760"/>
    <path d="M24 89V8H76V89M20 54H80" fill="none" stroke="#ABA4E0" stroke-width="2.4"/>
    ${drawLine([ankle, knee], '#8D5A3B', 6)}
    ${drawLine(
      [
        [46, 87],
        [55, 87],
      ],
      '#FFFFFF',
      4,
    )}
    ${drawLine([hip, shoulder], '#FF8A24', 11)}
    ${drawLine([knee, hip], '#1C1C1E', 10)}
    <circle cx="${head[0] - 1.5}" cy="${head[1] - 2}" r="7" fill="#1C1C1E"/>
    <circle cx="${head[0] + 1}" cy="${head[1]}" r="5" fill="#8D5A3B"/>
    <circle cx="${barX}" cy="${barY}" r="10.5" fill="#5B52B5"/>
    <circle cx="${barX}" cy="${barY}" r="7.5" fill="none" stroke="#7A71D0"/>
    <circle cx="${barX}" cy="${barY}" r="2" fill="#FFFFFF"/>`,
    sizePx,
  );
}
