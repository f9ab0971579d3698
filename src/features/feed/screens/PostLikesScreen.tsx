import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { sizes, spacing } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';
import { useListPostLikesInfiniteQuery } from '../feedEndpoints';

export function PostLikesScreen({ route }: RootScreenProps<'PostLikes'>): ReactElement {
  const query = useListPostLikesInfiniteQuery(route.params.postId);
  return (
    <Screen>
      <ScreenHeader title="Likes" />
      <QueryList
        query={query}
        getPageItems={(page) => page.users.map(({ user }) => user)}
        renderItem={({ item }) => <UserLink user={item} />}
        errorTitle="Couldn’t load likes"
        emptyState={
          <EmptyState
            illustration="feed"
            title="No likes yet"
            message="Lifters who like this post will show up here."
          />
        }
      />
    </Screen>
  );
}

function UserLink({ user }: { user: UserSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <AppPressable
      accessibilityHint="Opens the profile"
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      style={styles.row}
    >
      <UserAvatar user={user} size={sizes.touchTarget} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{user.displayName}</AppText>
        <AppText variant="label" tone="secondary">
          @{user.handle}
        </AppText>
      </View>
      <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
