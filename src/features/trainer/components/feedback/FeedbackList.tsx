import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { useAppSelector } from '../../../../store/hooks';
import { selectIsOnline } from '../../../../sync/syncSlice';
import { spacing } from '../../../../theme';
import { useListFeedbackQuery } from '../../feedbackEndpoints';
import { FeedbackCard } from './FeedbackCard';

interface FeedbackListProps {
  sessionId: string;
}

/** The trainer feedback on a session. Offline, it loads on reconnect and shows no error. */
export function FeedbackList({ sessionId }: FeedbackListProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const { currentData, isError, refetch } = useListFeedbackQuery(sessionId);

  if (currentData === undefined && isError && isOnline) {
    return (
      <View style={styles.error}>
        <AppText variant="label" tone="secondary" style={styles.errorText}>
          Couldn’t check for trainer feedback.
        </AppText>
        <Button label="Retry" variant="secondary" size="small" onPress={refetch} />
      </View>
    );
  }
  if (!currentData?.feedback.length) {
    return null;
  }
  return (
    <View style={styles.list}>
      {currentData.feedback.map((feedback) => (
        <FeedbackCard key={feedback.id} feedback={feedback} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.md },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  errorText: { flex: 1 },
});
