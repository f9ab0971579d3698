import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { PostByline } from './PostByline';

interface PostAuthorLinkProps {
  post: FeedPost;
  style?: StyleProp<ViewStyle>;
}

export function PostAuthorLink({ post, style }: PostAuthorLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <AppPressable
      accessibilityHint="Opens the profile"
      onPress={() => navigation.navigate('UserProfile', { userId: post.author.id })}
      style={style}
    >
      <PostByline post={post} />
    </AppPressable>
  );
}
