import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionFeedback } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { IconLabel } from '../../../../components/IconLabel';
import { useConfirmation } from '../../../../components/OverlayProvider';
import { useAsyncAction } from '../../../../components/useAsyncAction';
import { formatRelativeTime } from '../../../../domain/dates';
import { useServices } from '../../../../services/ServicesContext';
import { useAppSelector } from '../../../../store/hooks';
import { sizes, spacing } from '../../../../theme';
import { selectUserId } from '../../../account/accountSlice';
import { UserAvatar } from '../../../media/components/UserAvatar';
import { useDeleteFeedbackMutation } from '../../feedbackEndpoints';

interface FeedbackCardProps {
  feedback: SessionFeedback;
}

export function FeedbackCard({ feedback }: FeedbackCardProps): ReactElement {
  const { id, trainer, body, createdAt } = feedback;
  const { getCurrentTime } = useServices();
  const isAuthor = useAppSelector(selectUserId) === trainer.id;
  const requestConfirmation = useConfirmation();
  const [sendDeletion] = useDeleteFeedbackMutation();

  const [deleteFeedback] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this feedback?',
      message: 'It also disappears from your client’s session.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await sendDeletion(id).unwrap();
  });

  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.byline}>
        <UserAvatar user={trainer} size={sizes.controlSmall} />
        <View style={styles.author}>
          <AppText variant="labelStrong">{trainer.displayName}</AppText>
          <IconLabel
            icon="lock-closed"
            label={`Feedback · ${formatRelativeTime(createdAt, getCurrentTime())}`}
          />
        </View>
        {isAuthor && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label="Delete feedback"
            onPress={deleteFeedback}
          />
        )}
      </View>
      <AppText selectable>{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});
