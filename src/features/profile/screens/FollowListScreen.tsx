import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount, selectUserId } from '../../account/accountSlice';
import { FollowerRow } from '../components/FollowerRow';
import { FollowableUserRow } from '../components/UserRow';
import { useShareProfileAction } from '../hooks/useShareProfileAction';
import {
  type FollowListKind,
  useGetUserProfileQuery,
  useListUsersInfiniteQuery,
} from '../profileEndpoints';

const LIST_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

export function FollowListScreen({
  navigation,
  route,
}: RootScreenProps<'FollowList'>): ReactElement {
  const { userId, kind } = route.params;
  const isOwnList = useAppSelector(selectUserId) === userId;
  const { currentData: profile } = useGetUserProfileQuery(userId);
  const query = useListUsersInfiniteQuery({ kind, userId });

  return (
    <Screen>
      <ScreenHeader title={profile?.user.displayName} />
      <ScreenToolbar>
        <SegmentedControl
          label="List"
          options={LIST_OPTIONS}
          value={kind}
          onChange={(selectedKind) => navigation.setParams({ kind: selectedKind })}
        />
      </ScreenToolbar>
      <QueryList
        key={kind}
        query={query}
        getPageItems={(page) => page.users}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) =>
          isOwnList && kind === 'followers' ? (
            <FollowerRow user={item.user} />
          ) : (
            <FollowableUserRow entry={item} />
          )
        }
        errorTitle="Couldn’t load this list"
        emptyState={<EmptyFollowList kind={kind} isOwnList={isOwnList} />}
      />
    </Screen>
  );
}

interface EmptyFollowListProps {
  kind: FollowListKind;
  isOwnList: boolean;
}

function EmptyFollowList({ kind, isOwnList }: EmptyFollowListProps): ReactElement {
  const navigation = useNavigation();
  const shareProfile = useShareProfileAction(useAppSelector(selectAccount));
  const findLifters = {
    label: 'Find lifters',
    onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }, { pop: true }),
  };

  if (kind === 'followers') {
    return (
      <EmptyState
        illustration="people"
        title="No followers yet"
        message={`Lifters who follow ${isOwnList ? 'you' : 'them'} will show up here.`}
        action={isOwnList ? shareProfile : undefined}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title="Not following anyone"
      message={`Lifters ${isOwnList ? 'you' : 'they'} follow will show up here.`}
      action={isOwnList ? findLifters : undefined}
    />
  );
}
