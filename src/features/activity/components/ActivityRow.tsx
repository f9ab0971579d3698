import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Activity } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { formatRelativeTime } from '../../../domain/dates';
import { useServices } from '../../../services/ServicesContext';
import { colors, radii, sizes, spacing } from '../../../theme';
import { FollowButton } from '../../profile/components/FollowButton';
import { FollowRequestButtons } from '../../profile/components/FollowRequestButtons';
import { formatActivityAction } from '../activityText';
import { useOpenActivity } from '../hooks/useOpenActivity';
import { ActivityAvatar } from './ActivityAvatar';

interface ActivityRowProps {
  activity: Activity;
  isNew: boolean;
}

export const ActivityRow = memo(function ActivityRow({
  activity,
  isNew,
}: ActivityRowProps): ReactElement {
  const { kind, actor, followState, title, body, createdAt } = activity;
  const { getCurrentTime } = useServices();
  const openActivity = useOpenActivity(activity);

  return (
    <View style={styles.row}>
      <ActivityAvatar activity={activity} />
      <View style={styles.content}>
        <AppPressable onPress={openActivity} style={styles.summary}>
          <AppText variant="label">
            <AppText variant="labelStrong">{actor.displayName}</AppText>{' '}
            {formatActivityAction(activity)}
            {title !== null && <AppText variant="labelStrong"> {title}</AppText>}
          </AppText>
          {body !== null && (
            <View style={styles.quotation}>
              <AppText variant="label" numberOfLines={3}>
                {body}
              </AppText>
            </View>
          )}
          <AppText variant="caption" tone={isNew ? 'accent' : 'secondary'}>
            {formatRelativeTime(createdAt, getCurrentTime())}
          </AppText>
        </AppPressable>
        {kind === 'follow_request' && <FollowRequestButtons user={actor} />}
      </View>
      {kind === 'follow' && <FollowButton target={{ user: actor, followState }} size="small" />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  content: { flex: 1, gap: spacing.xs },
  summary: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs / 2 },
  quotation: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
});
