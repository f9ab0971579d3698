import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import type { WeightUnit } from '../../../api/generated';
import { PLATE_WEIGHTS } from '../../../domain/plates';
import { colors, radii, typography } from '../../../theme';

const HEIGHT = 132;
const MIN_WIDTH = 300;
const SHAFT_LENGTH = 52;
const COLLAR_WIDTH = 12;
const PLATE_WIDTH = 30;
const PLATE_GAP = 3;
const FIRST_PLATE_X = SHAFT_LENGTH + COLLAR_WIDTH + PLATE_GAP;

/** In the order of `PLATE_WEIGHTS`. */
const PLATE_STYLES = [
  { height: 132, fill: colors.destructiveText },
  { height: 124, fill: colors.accent },
  { height: 110, fill: colors.volume },
  { height: 92, fill: colors.gain },
  { height: 72, fill: colors.primary },
  { height: 58, fill: colors.streak },
  { height: 46, fill: colors.primary },
];

interface BarbellDiagramProps {
  /** The plates of one side, innermost first. */
  plates: readonly number[];
  unit: WeightUnit;
}

/** One sleeve of a loaded barbell. The bar lies on the x-axis. */
export function BarbellDiagram({ plates, unit }: BarbellDiagramProps): ReactElement {
  const width = Math.max(
    MIN_WIDTH,
    FIRST_PLATE_X + (plates.length + 1) * (PLATE_WIDTH + PLATE_GAP),
  );
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 ${-HEIGHT / 2} ${width} ${HEIGHT}`}>
        <G fill={colors.muscleInactive}>
          <Rect y={-5} width={width} height={10} rx={2} />
          <Rect x={SHAFT_LENGTH} y={-9} width={width - SHAFT_LENGTH} height={18} rx={4} />
          <Rect x={SHAFT_LENGTH} y={-20} width={COLLAR_WIDTH} height={40} rx={4} />
        </G>
        {plates.map((weight, index) => {
          const style = PLATE_STYLES[PLATE_WEIGHTS[unit].indexOf(weight)];
          const x = FIRST_PLATE_X + index * (PLATE_WIDTH + PLATE_GAP);
          return (
            style && (
              <G key={index}>
                <Rect {...style} x={x} y={-style.height / 2} width={PLATE_WIDTH} rx={radii.small} />
                <SvgText
                  x={x + PLATE_WIDTH / 2}
                  y={4}
                  textAnchor="middle"
                  fontFamily={typography.heading.fontFamily}
                  fontSize={typography.caption.fontSize}
                  fill={colors.textInverse}
                >
                  {weight}
                </SvgText>
              </G>
            )
          );
        })}
      </Svg>
    </View>
  );
}
