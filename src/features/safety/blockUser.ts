import { baseApi } from '../../api/baseApi';
import type { AppThunk } from '../../store/types';
import { syncRequested } from '../../sync/syncSlice';
import { updateCachedPosts } from '../feed/feedCache';

/** Blocks a user, and removes their content from the stored Feed pages and the query cache. */
export function blockUser(blockedId: string): AppThunk {
  return async (dispatch, _getState, { callApi, userStorage }) => {
    await callApi((client) => client.POST('/blocks', { body: { blockedId } }));
    await updateCachedPosts(userStorage, (posts) =>
      posts.filter(({ author }) => author.id !== blockedId),
    );
    // Invalidating tags would keep the user visible in each list until its refetch succeeds.
    dispatch(baseApi.util.resetApiState());
    // The block also changes the viewer's own records, such as the source link of a saved copy.
    dispatch(syncRequested());
  };
}
