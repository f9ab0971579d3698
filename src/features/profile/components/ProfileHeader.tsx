import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconLabel } from '../../../components/IconLabel';
import { getTitleVariant, isLongTitle } from '../../../components/titleVariant';
import { colors, radii, spacing } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';

export const AVATAR_SIZE = 72;

interface ProfileHeaderProps {
  /** An `Account` or a `UserSummary`. */
  user: Pick<
    Account,
    'handle' | 'displayName' | 'avatarMediaId' | 'avatarUrl' | 'gym' | 'isTrainer'
  >;
  trainerBio: string | null;
  followsViewer?: boolean;
  /** A button to the right of the name. */
  action?: ReactNode;
}

export function ProfileHeader({
  user,
  trainerBio,
  followsViewer = false,
  action,
}: ProfileHeaderProps): ReactElement {
  const hasLongName = isLongTitle(user.displayName);
  const hasLongGym = isLongTitle(user.gym ?? '');
  const gymLabel = user.gym ? (
    <IconLabel icon="location-outline" label={user.gym} variant="label" />
  ) : null;
  const names = (
    <View>
      <AppText role="heading" variant={getTitleVariant(user.displayName, 'title')}>
        {user.displayName}
      </AppText>
      <AppText variant="label" tone="secondary">
        @{user.handle}
      </AppText>
      {!hasLongGym && gymLabel}
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <UserAvatar user={user} size={AVATAR_SIZE} />
        <View style={styles.names}>{!hasLongName && names}</View>
        {action}
      </View>
      {hasLongName && names}
      {hasLongGym && gymLabel}
      {(user.isTrainer || followsViewer) && (
        <View style={styles.badges}>
          {user.isTrainer && (
            <View style={[styles.badge, styles.trainerBadge]}>
              <IconLabel icon="ribbon" label="Personal trainer" tone="primary" />
            </View>
          )}
          {followsViewer && (
            <View style={styles.badge}>
              <IconLabel icon="person" label="Follows you" />
            </View>
          )}
        </View>
      )}
      {user.isTrainer && trainerBio ? <AppText variant="label">{trainerBio}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  trainerBadge: { backgroundColor: colors.accentMuted },
});
