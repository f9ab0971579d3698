import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Position } from '../../../components/charts/chartGeometry';
import { ChartMarker } from '../../../components/charts/ChartMarker';
import { ChartSeries } from '../../../components/charts/ChartSeries';
import { colors } from '../../../theme';
import { BASELINE_Y, CARD_PADDING, CARD_SIZE, LATTICE_DIAMONDS } from '../cardGeometry';

interface CardArtworkProps {
  positions: readonly Position[];
  /** The width and height in pt. */
  size: number;
}

/** The background and the line of a GraphCard. */
export function CardArtwork({ positions, size }: CardArtworkProps): ReactElement {
  const gradientId = useId();
  const lastPosition = positions.at(-1);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CARD_SIZE} ${CARD_SIZE}`}>
      <Defs>
        <LinearGradient id={gradientId} x1="1" y1="0" x2="0.3" y2="0.9">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.34} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Rect width={CARD_SIZE} height={CARD_SIZE} fill={`url(#${gradientId})`} />
      {LATTICE_DIAMONDS.map(({ path, opacity }) => (
        <Path key={path} d={path} fill={colors.accent} fillOpacity={opacity} />
      ))}
      <Path
        d={`M${CARD_PADDING} ${BASELINE_Y}H${CARD_SIZE - CARD_PADDING}`}
        stroke={colors.border}
      />
      <ChartSeries
        positions={positions}
        baselineY={BASELINE_Y}
        color={colors.accent}
        strokeWidth={3}
      />
      {lastPosition && <ChartMarker position={lastPosition} color={colors.accent} />}
    </Svg>
  );
}
