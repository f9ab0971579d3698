import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { answerFollowRequest } from '../followThunks';

interface FollowRequestButtonsProps {
  user: UserSummary;
}

export function FollowRequestButtons({ user }: FollowRequestButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [acceptRequest, isAccepting] = useAsyncAction(() =>
    dispatch(answerFollowRequest(user.id, 'accept')),
  );
  const [declineRequest, isDeclining] = useAsyncAction(() =>
    dispatch(answerFollowRequest(user.id, 'decline')),
  );
  return (
    <View style={styles.row}>
      <Button
        label="Accept"
        aria-label={`Accept ${user.displayName}`}
        size="small"
        isLoading={isAccepting}
        isDisabled={isDeclining}
        onPress={acceptRequest}
        style={styles.button}
      />
      <Button
        label="Decline"
        aria-label={`Decline ${user.displayName}`}
        variant="secondary"
        size="small"
        isLoading={isDeclining}
        isDisabled={isAccepting}
        onPress={declineRequest}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
