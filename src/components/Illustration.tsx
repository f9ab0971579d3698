import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../theme';
import { OutlinedShape, type Hue } from './illustrations/OutlinedShape';
import { shapes, type Shape } from './illustrations/shapes';

interface Composition {
  main: Shape;
  mainHue: Hue;
  detail: Shape;
  detailHue: Hue;
}

const COMPOSITIONS = {
  feed: { main: shapes.post, mainHue: 'accent', detail: shapes.heart, detailHue: 'streak' },
  search: { main: shapes.magnifier, mainHue: 'accent', detail: shapes.star, detailHue: 'volume' },
  workouts: { main: shapes.dumbbell, mainHue: 'accent', detail: shapes.plus, detailHue: 'gain' },
  progress: { main: shapes.chart, mainHue: 'accent', detail: shapes.star, detailHue: 'volume' },
  history: { main: shapes.calendar, mainHue: 'accent', detail: shapes.clock, detailHue: 'streak' },
  people: { main: shapes.person, mainHue: 'accent', detail: shapes.plus, detailHue: 'gain' },
  activity: { main: shapes.bell, mainHue: 'volume', detail: shapes.heart, detailHue: 'accent' },
  timeline: { main: shapes.camera, mainHue: 'accent', detail: shapes.clock, detailHue: 'volume' },
  trainer: { main: shapes.clipboard, mainHue: 'accent', detail: shapes.check, detailHue: 'gain' },
  sync: { main: shapes.cloudSynced, mainHue: 'accent', detail: shapes.star, detailHue: 'gain' },
  offline: {
    main: shapes.cloudOffline,
    mainHue: 'accent',
    detail: shapes.bolt,
    detailHue: 'volume',
  },
  report: { main: shapes.post, mainHue: 'streak', detail: shapes.check, detailHue: 'gain' },
  hidden: { main: shapes.lock, mainHue: 'accent', detail: shapes.diamond, detailHue: 'volume' },
  error: { main: shapes.warning, mainHue: 'streak', detail: shapes.bolt, detailHue: 'accent' },
} as const satisfies Record<string, Composition>;

const BACKGROUND_DIAMONDS = 'M30 34l6 8-6 8-6-8ZM172 92l5 7-5 7-5-7ZM160 16l3 4-3 4-3-4Z';

export type IllustrationName = keyof typeof COMPOSITIONS;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 180 }: IllustrationProps): ReactElement {
  const { main, mainHue, detail, detailHue } = COMPOSITIONS[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Circle cx={100} cy={75} r={72} fill={colors.card} />
        <Path d={BACKGROUND_DIAMONDS} fill={colors.borderStrong} />
        <G transform="translate(103 70) rotate(8)">
          <OutlinedShape shape={main} hue={mainHue} />
        </G>
        <G transform="translate(56 110) rotate(-12)">
          <OutlinedShape shape={detail} hue={detailHue} scale={0.46} />
        </G>
      </Svg>
    </View>
  );
}
