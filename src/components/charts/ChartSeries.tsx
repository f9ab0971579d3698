import { useId, useMemo, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createSeriesPaths, type Position } from './chartGeometry';

interface ChartSeriesProps {
  positions: readonly Position[];
  baselineY: number;
  color: string;
  strokeWidth: number;
}

/** The line and its area gradient. It renders nothing for fewer than two positions. */
export function ChartSeries({
  positions,
  baselineY,
  color,
  strokeWidth,
}: ChartSeriesProps): ReactElement | null {
  const gradientId = useId();
  const paths = useMemo(() => createSeriesPaths(positions, baselineY), [positions, baselineY]);
  if (!paths) {
    return null;
  }
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.32} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={paths.area} fill={`url(#${gradientId})`} />
      <Path
        d={paths.line}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
