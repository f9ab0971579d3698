import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { getErrorMessage } from '../../../api/errorMessages';
import type { FeedPost } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useToast } from '../../../components/OverlayProvider';
import { formatCompactCount, formatQuantity } from '../../../domain/numbers';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { maxFontScales, motion, sizes, spacing } from '../../../theme';
import { useLikeState } from '../hooks/useLikeState';
import { toggleLike } from '../likes';

const LIKED_ICON_PEAK_SCALE = 1.3;
const LIKED_ICON_GROWTH_DURATION_MS = 100;

interface ReactionButtonProps {
  post: FeedPost;
}

export function LikeButton({ post }: ReactionButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const { likedByViewer, likeCount } = useLikeState(post);
  const scale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    haptics.playSelection();
    if (!likedByViewer) {
      const peak = withTiming(LIKED_ICON_PEAK_SCALE, { duration: LIKED_ICON_GROWTH_DURATION_MS });
      scale.set(withSequence(peak, withSpring(1, motion.badgeSpring)));
    }
    dispatch(toggleLike(post)).catch((error: unknown) =>
      showToast({ message: `Couldn’t update your like. ${getErrorMessage(error)}`, tone: 'error' }),
    );
  }

  return (
    <AppPressable
      aria-label={`${likedByViewer ? 'Unlike' : 'Like'}, ${formatQuantity(likeCount, 'like')}`}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={iconStyle}>
        {likedByViewer ? <Icon name="heart" tone="accent" /> : <Icon name="heart-outline" />}
      </Animated.View>
      <ReactionCount count={likeCount} />
    </AppPressable>
  );
}

export function CommentButton({ post }: ReactionButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <AppPressable
      aria-label={`Comment, ${formatQuantity(post.commentCount, 'comment')}`}
      onPress={() => navigation.navigate('PostComments', { postId: post.id })}
      style={styles.button}
    >
      <Icon name="chatbubble-outline" size={sizes.iconSmall + 2} />
      <ReactionCount count={post.commentCount} />
    </AppPressable>
  );
}

function ReactionCount({ count }: { count: number }): ReactElement | null {
  if (count <= 0) {
    return null;
  }
  return (
    <AppText
      variant="label"
      tone="secondary"
      isTabular
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {formatCompactCount(count)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.input,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
});
