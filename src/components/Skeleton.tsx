import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface ListSkeletonProps {
  rowCount?: number;
  /** `card` has the shape of workout cards, and `person` of rows with an avatar. */
  variant?: 'card' | 'person';
}

/** One placeholder block. Compose blocks in a SkeletonGroup. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'small',
}: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radii[radius] }]} />;
}

/** Animates its blocks together, and exposes them as one progress bar named "Loading". */
export function SkeletonGroup({ style, children }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Includes the screen margin, like the PagedList that replaces it. */
export function ListSkeleton({ rowCount = 6, variant = 'card' }: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={styles.screen}>
      {Array.from({ length: rowCount }, (_, index) =>
        variant === 'card' ? <CardRowSkeleton key={index} /> : <PersonRowSkeleton key={index} />,
      )}
    </SkeletonGroup>
  );
}

/** Post cards. Includes the screen margin. */
export function FeedSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.screen}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.group}>
          <PersonRowSkeleton />
          <Skeleton width="55%" height={26} />
          <Skeleton width="75%" height={36} />
          <Skeleton />
          <Skeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** A title, a row of figures and a list. Includes the screen margin. */
export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.screen}>
      <Skeleton width="60%" height={34} />
      <PersonRowSkeleton />
      <Skeleton height={74} radius="card" />
      {Array.from({ length: 4 }, (_, index) => (
        <CardRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

function CardRowSkeleton(): ReactElement {
  return (
    <Card padding="compact" style={styles.row}>
      <Skeleton width={64} height={64} radius="thumbnail" />
      <TextSkeleton />
    </Card>
  );
}

function PersonRowSkeleton(): ReactElement {
  return (
    <View style={[styles.row, styles.personRow]}>
      <Skeleton width={40} height={40} radius="pill" />
      <TextSkeleton />
    </View>
  );
}

function TextSkeleton(): ReactElement {
  return (
    <View style={styles.text}>
      <Skeleton width="60%" />
      <Skeleton width="40%" height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.control },
  group: { gap: spacing.md },
  screen: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  personRow: { paddingVertical: spacing.xs },
  text: { flex: 1, gap: spacing.sm },
});
