import { baseApi } from '../../api/baseApi';
import type { AppThunk } from '../../store/types';
import { syncRequested } from '../../sync/syncSlice';
import { removeListedPosts } from '../feed/feedEndpoints';

/** Blocks a user, and removes their content from the stored Feed pages and the query cache. */
export function blockUser(blockedId: string): AppThunk {
  return async (dispatch, _getState, { callApi }) => {
    await callApi((client) => client.POST('/blocks', { body: { blockedId } }));
    const removal = dispatch(removeListedPosts(({ author }) => author.id === blockedId));
    // Invalidating tags would keep the user visible in each list until its refetch succeeds.
    // The reset does not wait for `removal`, because a running Feed request could store its page.
    dispatch(baseApi.util.resetApiState());
    await removal;
    // The block also changes the viewer's own records, such as the source link of a saved copy.
    dispatch(syncRequested());
  };
}
