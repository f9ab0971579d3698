import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { sizes, spacing } from '../../../theme';

export function ProgressSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={62} radius="card" />
      <Skeleton width="40%" />
      <Skeleton width="60%" height={48} />
      <Skeleton height={220} radius="card" />
      <Skeleton height={sizes.touchTarget} radius="pill" />
      <Skeleton height={124} radius="card" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: spacing.screen },
});
