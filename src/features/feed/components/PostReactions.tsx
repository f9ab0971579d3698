import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { FeedPost } from '../../../api/generated';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { formatQuantity } from '../../../domain/numbers';
import { useAppSelector } from '../../../store/hooks';
import { LatestCommentRow } from '../../comments/components/LatestCommentRow';
import { useLikeState } from '../hooks/useLikeState';
import { selectIsPostUnsent } from '../selectors';
import { PostActions } from './PostActions';

interface PostReactionsProps {
  post: FeedPost;
}

/** The actions of Post detail, and its links to the likes and comments. */
export function PostReactions({ post }: PostReactionsProps): ReactElement {
  const navigation = useNavigation();
  const isUnsent = useAppSelector((state) => selectIsPostUnsent(state, post.id));
  const { likeCount } = useLikeState(post);
  return (
    <>
      <PostActions post={post} />
      {!isUnsent && (
        <SettingsCard>
          <LatestCommentRow post={post} />
          {likeCount > 0 && (
            <SettingsRow
              icon="heart-outline"
              label={`Liked by ${formatQuantity(likeCount, 'lifter')}`}
              onPress={() => navigation.navigate('PostLikes', { postId: post.id })}
            />
          )}
        </SettingsCard>
      )}
    </>
  );
}
