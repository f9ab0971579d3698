import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { UserListEntry } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatCompactCount } from '../../../domain/numbers';
import { sizes, spacing } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';
import { FollowButton } from '../../profile/components/FollowButton';

/** At font scale 1. It fits the label "Requested". */
const CARD_WIDTH = 124;

interface SuggestedUsersProps {
  entries: readonly UserListEntry[];
}

export function SuggestedUsers({ entries }: SuggestedUsersProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title="Lifters to follow" />
      <FlatList
        horizontal
        data={entries}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <UserCard entry={item} />}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

function UserCard({ entry }: { entry: UserListEntry }): ReactElement {
  const { user, followerCount } = entry;
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card padding="none" style={[styles.card, { width: CARD_WIDTH * Math.max(fontScale, 1) }]}>
      <AppPressable
        role="link"
        accessibilityHint="Opens their profile"
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        style={styles.identity}
      >
        <UserAvatar user={user} size={sizes.input} />
        <AppText variant="labelStrong" align="center" numberOfLines={1} style={styles.name}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" tone="secondary" align="center" numberOfLines={1}>
          {formatCompactCount(followerCount)} {followerCount === 1 ? 'follower' : 'followers'}
        </AppText>
      </AppPressable>
      <FollowButton target={entry} size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  list: { marginHorizontal: -spacing.screen },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  card: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  identity: { alignItems: 'center', paddingTop: spacing.md },
  name: { marginTop: spacing.sm },
});
