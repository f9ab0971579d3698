import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectAccount } from '../../account/accountSlice';
import { FollowRequestButtons } from '../components/FollowRequestButtons';
import { UserRow } from '../components/UserRow';
import { useShareProfileAction } from '../hooks/useShareProfileAction';
import { useListUsersInfiniteQuery } from '../profileEndpoints';

export function FollowRequestsScreen(): ReactElement {
  const account = useAppSelector(selectAccount);
  const shareProfile = useShareProfileAction(account);
  const query = useListUsersInfiniteQuery({ kind: 'follow_requests' });
  return (
    <Screen>
      <ScreenHeader title="Follow requests" />
      <QueryList
        query={query}
        getPageItems={(page) => page.users.map(({ user }) => user)}
        renderItem={({ item: user }) => (
          <Card padding="compact" style={styles.card}>
            <UserRow user={user} />
            <FollowRequestButtons user={user} />
          </Card>
        )}
        errorTitle="Couldn’t load requests"
        emptyState={
          <EmptyState
            illustration="people"
            title="No requests"
            message={
              account.approvesFollowers
                ? 'Lifters who ask to follow you will wait here for your answer.'
                : 'Approve followers is off, so anyone can follow you without asking.'
            }
            action={shareProfile}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
