import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import type { Shape } from './shapes';

export type Hue = 'accent' | 'gain' | 'streak' | 'volume';

interface OutlinedShapeProps {
  shape: Shape;
  hue: Hue;
  /** Scales the paths but not their stroke widths. */
  scale?: number;
}

/** A filled shape with a white border: the element of illustrations and achievement badges. */
export function OutlinedShape({ shape, hue, scale = 1 }: OutlinedShapeProps): ReactElement {
  return (
    <G transform={`scale(${scale})`} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={shape.outline}
        fill={colors.primary}
        stroke={colors.primary}
        strokeWidth={12 / scale}
      />
      <Path d={shape.outline} fill={colors[hue]} stroke={colors[hue]} strokeWidth={2 / scale} />
      {shape.lines ? (
        <Path d={shape.lines} fill="none" stroke={colors.textInverse} strokeWidth={4.5 / scale} />
      ) : null}
    </G>
  );
}
