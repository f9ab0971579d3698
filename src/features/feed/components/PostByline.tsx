import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { formatRelativeTime } from '../../../domain/dates';
import { useServices } from '../../../services/ServicesContext';
import { sizes, spacing } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';

const TIME_UPDATE_INTERVAL_MS = 60_000;

interface PostBylineProps {
  post: FeedPost;
}

export function PostByline({ post }: PostBylineProps): ReactElement {
  const { displayName, gym } = post.author;
  const { getCurrentTime } = useServices();
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getCurrentTime()), TIME_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getCurrentTime]);

  const details = [
    formatRelativeTime(post.createdAt, now),
    post.visibility === 'followers' ? 'Followers only' : gym,
  ];
  return (
    <View style={styles.row}>
      <UserAvatar user={post.author} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {displayName}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
