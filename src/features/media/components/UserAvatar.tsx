import type { ReactElement } from 'react';

import type { UserSummary } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { useMedia } from '../hooks/useMedia';

interface UserAvatarProps {
  user: Pick<UserSummary, 'displayName' | 'avatarMediaId' | 'avatarUrl'>;
  size?: number;
}

/** The photo of a user, also while it is in the upload queue, or else their initials. */
export function UserAvatar({ user, size }: UserAvatarProps): ReactElement {
  const media = useMedia(user.avatarMediaId, user.avatarUrl);
  const source = media.status === 'available' && media.kind === 'image' ? media.source : null;
  return <Avatar name={user.displayName} source={source} size={size} />;
}
