import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { colors } from '../../theme';
import type { Position } from './chartGeometry';

interface ChartMarkerProps {
  position: Position;
  color: string;
}

/** Highlights one point of a line. */
export function ChartMarker({ position: { x, y }, color }: ChartMarkerProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={10} fill={color} opacity={0.22} />
      <Circle cx={x} cy={y} r={4.5} fill={colors.primary} stroke={color} strokeWidth={2.5} />
    </>
  );
}
