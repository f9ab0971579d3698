import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserListEntry, UserSummary } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectUserId } from '../../account/accountSlice';
import { FollowButton } from './FollowButton';
import { UserIdentity } from './UserIdentity';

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
        <UserIdentity user={user} />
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
});
