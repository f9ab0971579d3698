import type { ReactElement } from 'react';

import type { UserSummary } from '../api/generated';
import { Avatar } from './Avatar';

interface UserAvatarProps {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl' | 'avatarMediaId'>;
  size?: number;
}

/** Caches the image by media id, because its signed URL differs between responses. */
export function UserAvatar({ user, size }: UserAvatarProps): ReactElement {
  const { displayName, avatarUrl, avatarMediaId } = user;
  const source = avatarUrl && avatarMediaId ? { uri: avatarUrl, cacheKey: avatarMediaId } : null;
  return <Avatar name={displayName} source={source} size={size} />;
}
