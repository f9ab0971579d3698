import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserListEntry, UserSummary } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useAppSelector } from '../../../store/hooks';
import { sizes, spacing } from '../../../theme';
import { selectUserId } from '../../account/accountSlice';
import { UserAvatar } from '../../media/components/UserAvatar';
import { FollowButton } from './FollowButton';

interface UserRowProps {
  user: UserSummary;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** A row that opens the profile of `user`. */
export function UserRow({ user, children }: UserRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <AppPressable
        role="link"
        accessibilityHint="Opens their profile"
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        style={[styles.row, styles.fill]}
      >
        <UserAvatar user={user} size={sizes.input} />
        <View style={styles.fill}>
          <View style={styles.nameRow}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {user.displayName}
            </AppText>
            {user.isTrainer && <Icon name="ribbon" tone="accent" size={sizes.iconInline} />}
          </View>
          <AppText variant="label" tone="secondary" numberOfLines={1}>
            {[`@${user.handle}`, user.gym].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </AppPressable>
      {children}
    </View>
  );
}

export function FollowableUserRow({ entry }: { entry: UserListEntry }): ReactElement {
  const viewerId = useAppSelector(selectUserId);
  return (
    <UserRow user={entry.user}>
      {entry.user.id !== viewerId && <FollowButton target={entry} size="small" />}
    </UserRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
