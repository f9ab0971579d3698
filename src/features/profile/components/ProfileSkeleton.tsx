import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { sizes, spacing } from '../../../theme';
import { AVATAR_SIZE } from './ProfileHeader';

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.identity}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius="pill" />
        <View style={styles.names}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="35%" />
        </View>
      </View>
      <Skeleton height={74} radius="card" />
      <Skeleton height={sizes.touchTarget} radius="pill" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  names: { flex: 1, gap: spacing.sm },
});
