import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { FeedPost } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalFeedPosts, selectUnsentPostIds } from '../selectors';

/**
 * Returns the viewer's unsent posts, newest first. A post that has synced is retained until
 * `isListCurrent` is true, so that its card stays visible while the server's list is refetched.
 */
export function useQueuedPosts(isListCurrent: boolean): FeedPost[] {
  const unsentIds = useAppSelector(selectUnsentPostIds, shallowEqual);
  const [postIds, setPostIds] = useState(unsentIds);

  const nextPostIds = isListCurrent ? unsentIds : [...new Set([...unsentIds, ...postIds])];
  if (!shallowEqual(nextPostIds, postIds)) {
    setPostIds(nextPostIds);
  }
  return useAppSelector((state) => selectLocalFeedPosts(state, postIds), shallowEqual);
}
