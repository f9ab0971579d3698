import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { BlockedUser } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { spacing } from '../../../theme';
import { UserIdentity } from '../../profile/components/UserIdentity';
import { useListBlockedUsersInfiniteQuery, useUnblockUserMutation } from '../safetyEndpoints';

export function BlockedUsersScreen(): ReactElement {
  const query = useListBlockedUsersInfiniteQuery();
  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <QueryList
        query={query}
        getPageItems={(page) => page.users}
        renderItem={({ item }) => <BlockedUserItem user={item} />}
        errorTitle="Couldn’t load blocked people"
        emptyState={
          <EmptyState
            illustration="hidden"
            title="Nobody is blocked"
            message="You can block someone from the menu of their profile, post, workout or comment."
          />
        }
      />
    </Screen>
  );
}

function BlockedUserItem({ user }: { user: BlockedUser }): ReactElement {
  const { id, handle, displayName } = user;
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [unblockUser] = useUnblockUserMutation();

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${displayName}?`,
      message:
        'You’ll be able to see and follow each other again. Earlier follows don’t come back.',
      confirmLabel: 'Unblock them',
    });
    if (!isConfirmed) return;

    const { error } = await unblockUser(id);
    if (error) {
      showToast({
        message: `@${handle} is still blocked. ${getErrorMessage(error)}`,
        tone: 'error',
      });
    }
  }

  return (
    <View style={styles.row}>
      <UserIdentity user={user} />
      <Button
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        variant="secondary"
        size="small"
        onPress={confirmUnblock}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
