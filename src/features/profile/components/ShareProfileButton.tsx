import type { ReactElement } from 'react';

import type { UserSummary } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { useShareProfileAction } from '../hooks/useShareProfileAction';

interface ShareProfileButtonProps {
  user: Pick<UserSummary, 'id' | 'displayName'>;
}

export function ShareProfileButton({ user }: ShareProfileButtonProps): ReactElement {
  return <IconButton {...useShareProfileAction(user)} />;
}
